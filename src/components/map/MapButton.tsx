import type { ReactNode } from 'react';

import { IconButton, type IconName } from '../ui';
import { useFloatingStyle } from './floatingStyles';

interface MapButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function MapButton({ isActive, ...buttonProps }: MapButtonProps): ReactNode {
  const floatingStyle = useFloatingStyle();
  return (
    <IconButton {...buttonProps} color={isActive ? 'primary' : 'text'} style={floatingStyle} />
  );
}
