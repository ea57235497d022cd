import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPORT_STANCE_SEPARATOR, RISK_LEVEL_NAMES, RISK_LEVELS, STANCE_NAMES, STANCES } from '@phin/core';

import { SPACING } from '../../theme';
import { Tag, Text } from '../../ui';
import { RISK_LEVEL_COLORS, STANCE_COLORS } from '../analysis/appearance';

/** Gives a stance or a risk level the colour that it has in a Council session, whatever the report's language. */
export function ReportHeading({ heading }: { heading: string }): ReactElement {
  const [title, stanceName = ''] = heading.split(REPORT_STANCE_SEPARATOR);
  const stance = STANCES.find((candidate) => Object.values(STANCE_NAMES[candidate]).includes(stanceName));
  const riskLevel = RISK_LEVELS.find((candidate) => Object.values(RISK_LEVEL_NAMES[candidate]).includes(heading));

  return (
    <View style={styles.heading}>
      <Text variant="sheetTitle" role="heading" color={riskLevel && RISK_LEVEL_COLORS[riskLevel]}>
        {title}
      </Text>
      {stance && <Tag label={stanceName} color={STANCE_COLORS[stance]} />}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
