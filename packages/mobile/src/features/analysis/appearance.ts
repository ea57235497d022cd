import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import Globe from 'lucide-react-native/icons/globe';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import MoveRight from 'lucide-react-native/icons/move-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Split from 'lucide-react-native/icons/split';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';

import type { CouncilRole, RiskLevel, RunKind, Stance, Trend } from '@phin/core';

import type { ColorToken } from '../../theme';
import type { IconSource } from '../../ui';

export const KIND_ICONS: Record<RunKind, IconSource> = { quick_scan: Zap, council: MessagesSquare };

export const TREND_ICONS: Record<Trend, IconSource> = { up: TrendingUp, down: TrendingDown, sideways: MoveRight };

export const ROLE_ICONS: Record<CouncilRole, IconSource> = {
  technical: ChartCandlestick,
  fundamental: FileText,
  valuation: Scale,
  sector: Factory,
  macro: Globe,
  flow: ArrowLeftRight,
  sentiment: Newspaper,
  risk: ShieldAlert,
  bull: TrendingUp,
  bear: TrendingDown,
  contrarian: Split,
  moderator: Gavel,
};

export const TREND_COLORS: Record<Trend, ColorToken> = { up: 'up', down: 'down', sideways: 'reference' };
export const STANCE_COLORS: Record<Stance, ColorToken> = { bullish: 'up', neutral: 'reference', bearish: 'down' };
export const RISK_LEVEL_COLORS: Record<RiskLevel, ColorToken> = { low: 'up', medium: 'stale', high: 'down' };
