import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme, type ColorToken } from '../theme';

/** Import each icon from `lucide-react-native/icons/<name>`; the package root adds 4 MB to the bundle. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.8} />;
}
