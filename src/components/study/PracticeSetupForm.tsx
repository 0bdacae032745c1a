import type { SubjectId } from '@contracts/questions';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SelectField } from '@/components/ui/SelectField';
import { Typography } from '@/components/ui/Typography';
import { useQuizStart } from '@/hooks/study/useAttemptMutations';
import { formatCount } from '@/lib/format/numbers';
import { QUIZ_MODES } from '@/lib/study/attempt';
import { formatDuration } from '@/lib/study/formatDuration';
import { countQuestions, filterBySubject, type Topic } from '@/lib/study/topics';

import { SUBJECT_OPTIONS } from './subjectOptions';

const COUNT_OPTIONS = [10, 20, 50].map((value) => ({ value, label: `${value} questions` }));
const MODE_OPTIONS = (['practice', 'exam'] as const).map((value) => ({
  value,
  label: QUIZ_MODES[value].label,
}));
const MODE_DESCRIPTIONS = {
  practice: 'You see the answer and its explanation after each question.',
  exam: 'You have 72 seconds a question and see the answers at the end. The clock keeps running if you leave, and unanswered questions count as wrong.',
};

type Props = { topics: Topic[]; initialSubject: SubjectId };

export function PracticeSetupForm({ topics, initialSubject }: Props) {
  const { startQuiz, isStarting } = useQuizStart('replace');
  const [subject, setSubject] = useState(initialSubject);
  const [requestedCount, setRequestedCount] = useState(10);
  const [mode, setMode] = useState<'practice' | 'exam'>('practice');
  const availableCount = countQuestions(filterBySubject(topics, subject));
  const questionCount = Math.min(requestedCount, availableCount);
  const { questionDurationMs } = QUIZ_MODES[mode];
  const timeLimitLabel = questionDurationMs
    ? `${formatDuration(questionCount * questionDurationMs)} on the clock`
    : 'no time limit';

  return (
    <>
      <ScrollContent>
        <SelectField
          label="Subject"
          hint="Questions you haven’t answered come first."
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={setSubject}
        />
        <View>
          <Typography variant="bodyMedium">Length</Typography>
          <PillGroup
            label="Length"
            options={COUNT_OPTIONS}
            value={requestedCount}
            onChange={setRequestedCount}
          />
        </View>
        <View>
          <Typography variant="bodyMedium">Mode</Typography>
          <PillGroup label="Mode" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        </View>
        {availableCount < requestedCount && (
          <Notice message={`This subject has ${formatCount(availableCount, 'question')}.`} />
        )}
        {questionCount > 0 && (
          <Card>
            <Typography variant="bodyStrong">
              {formatCount(questionCount, 'question')}, {timeLimitLabel}
            </Typography>
            <Typography color="textSecondary">{MODE_DESCRIPTIONS[mode]}</Typography>
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label={`Start ${mode}`}
          isDisabled={questionCount === 0}
          isBusy={isStarting}
          onPress={() => startQuiz({ type: 'subject', subject, questionCount, mode })}
        />
      </ActionBar>
    </>
  );
}
