import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance';
import { SPACE } from '../presentation/tokens';
import { Heading } from './AppText';
import { layout } from './layoutStyles';

export interface ScreenFrameProps {
  title?: string;
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinnedContent?: ReactNode;
  /** Stays in view below the scrolling content, and above the system keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /**
   * `controls` scrolls the children. `text` also makes the scroller focusable, for keyboards.
   * `list` leaves scrolling to the children, which must render `ScrollingTitle` themselves.
   */
  contentType?: 'controls' | 'text' | 'list';
  hasTwoColumns?: boolean;
  /** On a tablet, keeps the content and footer together in the middle of the window. */
  isCompact?: boolean;
  contentGap?: number;
  isModal?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** With large text, the title scrolls with the content instead of filling the header. */
export function ScrollingTitle({ title }: { title: string }): ReactElement | null {
  return useAppearance().isStacked ? <Heading variant="title">{title}</Heading> : null;
}

export function ScreenFrame({ scrollRef, ...props }: ScreenFrameProps): ReactElement {
  const { title, pinnedContent, footer, children, contentType = 'controls' } = props;
  const { palette, gutter, gap, isStacked, isSpacious, fullWidth, readableWidth } = useAppearance();
  const insets = useSafeAreaInsets();
  const contentWidth = props.hasTwoColumns ? fullWidth : readableWidth;
  const column = [styles.column, { width: contentWidth + 2 * gutter, paddingHorizontal: gutter }];
  const isCentered = isSpacious && props.isCompact;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, footer ? gap + SPACE.xs : 0),
  };
  const contentSpacing = {
    gap: props.contentGap ?? gutter,
    paddingTop: gap,
    paddingBottom: footer ? gap : gutter,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.page }]}
    >
      <View role={props.isModal ? undefined : 'main'} style={[layout.fill, safeArea]}>
        {title !== undefined && (
          <View style={[column, styles.header]}>
            <View style={[styles.leading, !isStacked && layout.fill]}>{props.leadingAction}</View>
            {!isStacked && <Heading variant="title">{title}</Heading>}
            <View style={[styles.trailing, !isStacked && layout.fill]}>{props.trailingAction}</View>
          </View>
        )}
        <View style={styles.body}>
          {pinnedContent && <View style={[column, { gap }]}>{pinnedContent}</View>}
          {contentType === 'list' ? (
            <View style={[column, layout.fill]}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={contentType === 'text' ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              persistentScrollbar
              style={isCentered && styles.contentSized}
              contentContainerStyle={[column, layout.grow, contentSpacing]}
            >
              {title !== undefined && <ScrollingTitle title={title} />}
              {children}
            </ScrollView>
          )}
          {footer && <View style={[column, { gap }]}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { flex: 1, justifyContent: 'center' },
  contentSized: { flexGrow: 0 },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
