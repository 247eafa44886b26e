import { useState } from 'react';
import { useAppStore } from '../../hooks/useStores';
import { RestoredRigsDialog } from './RestoredRigsDialog';
import { SyncQuestionDialog } from './SyncQuestionDialog';

/** Shows sync's questions and notices above any screen, one at a time. Render it inside the navigation container. */
export function SyncPrompts() {
  const question = useAppStore('sync', (state) => state.question);
  const [closedQuestion, setClosedQuestion] = useState(null);

  if (question && question !== closedQuestion) {
    return <SyncQuestionDialog onClose={() => setClosedQuestion(question)} />;
  }
  return <RestoredRigsDialog />;
}
