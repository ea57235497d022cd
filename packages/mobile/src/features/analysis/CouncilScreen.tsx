import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabScreen, type TabScreenProps } from '../../navigation';
import { SPACING } from '../../theme';
import { SegmentedControl } from '../../ui';
import { CommunityList } from '../community/CommunityList';
import { SessionList } from './runs/SessionList';

const SECTIONS = ['sessions', 'community'] as const;

export function CouncilScreen({ navigation, route }: TabScreenProps<'Council'>): ReactElement {
  const { t } = useTranslation('analysis');
  const currentSection = route.params?.section ?? 'sessions';
  return (
    <TabScreen tab="Council">
      <SegmentedControl
        options={SECTIONS.map((section) => ({ value: section, label: t(`sections.${section}`) }))}
        value={currentSection}
        onChange={(section) => navigation.setParams({ section })}
        style={styles.sections}
      />
      {currentSection === 'sessions' ? <SessionList /> : <CommunityList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs } });
