import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseReportText, type ReportParagraph } from '@phin/core';

import { createThemedStyles, SPACING } from '../../theme';
import { Text } from '../../ui';
import { ReportHeading } from './ReportHeading';

/** Items below prose are its evidence, and prose without a heading is a footnote. Both are set smaller. */
function Paragraph({ heading, prose, items }: ReportParagraph): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.paragraph}>
      {heading !== undefined && <ReportHeading heading={heading} />}
      {prose !== undefined && <Text variant={heading === undefined ? 'secondary' : 'body'}>{prose}</Text>}
      {items.length > 0 && (
        <View style={[styles.items, prose === undefined && styles.mainItems]}>
          {items.map((item, index) => (
            <Text key={index} variant={prose === undefined ? 'body' : 'secondary'}>
              {item}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

export function ReportText({ text }: { text: string }): ReactElement[] {
  return parseReportText(text).map((paragraph, index) => <Paragraph key={index} {...paragraph} />);
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: { gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  items: { gap: 2, paddingLeft: SPACING.md, borderLeftWidth: 2, borderColor: colors.selectedFill },
  mainItems: { gap: SPACING.sm },
}));
