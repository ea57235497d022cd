import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COUNCIL_ROLES, RISK_LEVEL_NAMES, STANCE_NAMES, STANCES, type CouncilRun, type RoleCard } from '@phin/core';

import { useFormatters, useLocale } from '../../../i18n';
import { SPACING, type ColorToken } from '../../../theme';
import { AnnouncedText, Divider, PaddedView, Tag, Text } from '../../../ui';
import { RISK_LEVEL_COLORS, STANCE_COLORS } from '../appearance';
import { SegmentBar } from './SegmentBar';

function getSegmentColors(cards: readonly RoleCard[]): ColorToken[] {
  return [...STANCES, null].flatMap((stance) =>
    cards.filter((card) => card.stance === stance).map(() => (stance ? STANCE_COLORS[stance] : 'textSecondary')),
  );
}

/** The question and the tally of stances, which fills up as cards arrive and so also shows the progress. */
export function CouncilOverview({ run: { question, result } }: { run: CouncilRun }): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const cards = result?.cards ?? [];

  return (
    <>
      <PaddedView>
        {question !== null && <Text variant="sheetTitle">{question}</Text>}
        {result?.riskFrame ? (
          <View style={[styles.row, styles.verdict]}>
            <Tag
              label={RISK_LEVEL_NAMES[result.riskFrame.level][locale]}
              color={RISK_LEVEL_COLORS[result.riskFrame.level]}
            />
            <Text variant="secondary">{t('dataAsOf', { date: formatDate(result.date) })}</Text>
          </View>
        ) : (
          <View>
            <AnnouncedText variant="rowTitle">
              {t('council.progress', { cardCount: cards.length, roleCount: COUNCIL_ROLES.length })}
            </AnnouncedText>
            <Text variant="secondary">{t('council.backgroundNote')}</Text>
          </View>
        )}
        <SegmentBar segmentCount={COUNCIL_ROLES.length} fillColors={getSegmentColors(cards)} />
        <View style={styles.row}>
          {STANCES.map((stance) => (
            <Text key={stance} variant="secondary" color={STANCE_COLORS[stance]} isNumeric>
              {`${STANCE_NAMES[stance][locale]} ${cards.filter((card) => card.stance === stance).length}`}
            </Text>
          ))}
        </View>
      </PaddedView>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  verdict: { justifyContent: 'space-between' },
});
