import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Slash from 'lucide-react-native/icons/slash';
import TextAlignJustify from 'lucide-react-native/icons/text-align-justify';
import Type from 'lucide-react-native/icons/type';

import type { DrawingType } from '@phin/core';

import type { IconSource } from '../../../ui';

export const TOOL_ICONS: Record<DrawingType, IconSource> = {
  trend: Slash,
  hline: GitCommitHorizontal,
  rect: RectangleHorizontal,
  text: Type,
  fib: TextAlignJustify,
};
