import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { StackScreenProps } from '../../navigation';
import { AnswerSection } from './council/AnswerSection';
import { CouncilDebate } from './council/CouncilDebate';
import { CouncilOverview } from './council/CouncilOverview';
import { SessionActions } from './council/SessionActions';
import { useRun } from './runs/runQueries';
import { RunScreen } from './runs/RunScreen';

export function CouncilSessionScreen({ route }: StackScreenProps<'CouncilSession'>): ReactElement {
  const query = useRun(route.params.runId);
  const run = query.data?.kind === 'council' ? query.data : undefined;
  const scrollView = useRef<ScrollView>(null);
  const footer = run?.status === 'done' && (
    <SessionActions run={run} onShowConclusion={() => scrollView.current?.scrollToEnd()} />
  );

  return (
    <RunScreen kind="council" query={query} footer={footer}>
      {run && (
        <ScrollView ref={scrollView}>
          <CouncilOverview run={run} />
          {run.question !== null && <AnswerSection result={run.result} />}
          <CouncilDebate result={run.result} />
        </ScrollView>
      )}
    </RunScreen>
  );
}
