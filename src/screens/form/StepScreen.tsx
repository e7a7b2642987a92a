import type { ReactElement, ReactNode } from 'react';
import { BackButton } from '../../components/BackButton';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';

interface StepScreenProps {
  title: string;
  announcement?: string;
  footer?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** The frame of a form step that has no keypad. */
export function StepScreen({
  announcement,
  children,
  onClose,
  ...frameProps
}: StepScreenProps): ReactElement {
  const { gap } = useAppearance();
  useAnnouncement(announcement ?? frameProps.title);
  return (
    <ScreenFrame
      {...frameProps}
      leadingAction={<BackButton onPress={onClose} />}
      contentType="text"
      contentGap={gap}
      isDialog
      isTitleOptional
    >
      {children}
      <HardwareKeyListener onEscape={onClose} />
    </ScreenFrame>
  );
}
