import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance';
import { SPACE } from '../presentation/tokens';
import { Heading } from './AppText';
import { AvailableWidthContext } from './AvailableWidth';
import { layout } from './layoutStyles';
import { ScreenHeader } from './ScreenHeader';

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
  /** For a step that replaces its screen's content, outside a native modal. */
  isDialog?: boolean;
  /** With large text, leaves the title to screen readers, so that the content has its height. */
  isTitleOptional?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** With large text, the title scrolls with the content instead of filling the header. */
export function ScrollingTitle({ title }: { title: string }): ReactElement | null {
  return useAppearance().isStacked ? <Heading variant="title">{title}</Heading> : null;
}

function getFooterMargin(bottomInset: number, gap: number): number {
  return Math.max(bottomInset, gap + SPACE.xs);
}

/** Returns the height that the header, the content and the footer of a screen share. */
export function useFrameHeight(): number {
  const { windowHeight, gap } = useAppearance();
  const insets = useSafeAreaInsets();
  return windowHeight - insets.top - getFooterMargin(insets.bottom, gap);
}

export function ScreenFrame({ scrollRef, ...props }: ScreenFrameProps): ReactElement {
  const { title, pinnedContent, footer, children, contentType = 'controls' } = props;
  const { palette, gutter, gap, isSpacious, fullWidth, readableWidth } = useAppearance();
  const insets = useSafeAreaInsets();
  const contentWidth = props.hasTwoColumns ? fullWidth : readableWidth;
  const column = [styles.column, { width: contentWidth + 2 * gutter, paddingHorizontal: gutter }];
  const isCentered = isSpacious && props.isCompact;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? getFooterMargin(insets.bottom, gap) : insets.bottom,
  };
  const contentSpacing = {
    gap: props.contentGap ?? gutter,
    paddingTop: gap,
    paddingBottom: footer ? gap : gutter,
  };
  const dialogProps =
    props.isDialog && ({ role: 'dialog', 'aria-modal': true, 'aria-label': title } as const);

  return (
    <AvailableWidthContext value={contentWidth}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: palette.page }]}
      >
        <View
          role={props.isModal ? undefined : 'main'}
          {...dialogProps}
          style={[layout.fill, safeArea]}
        >
          {title !== undefined && (
            <View style={column}>
              <ScreenHeader
                title={title}
                leadingAction={props.leadingAction}
                trailingAction={props.trailingAction}
                isTitleOptional={props.isTitleOptional}
              />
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
                {title !== undefined && !props.isTitleOptional && <ScrollingTitle title={title} />}
                {children}
              </ScrollView>
            )}
            {footer && <View style={[column, { gap }]}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </AvailableWidthContext>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: '100%' },
  body: { flex: 1, justifyContent: 'center' },
  contentSized: { flexGrow: 0 },
});
