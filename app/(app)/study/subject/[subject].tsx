import { subjectIdSchema, SUBJECTS } from '@contracts/questions';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { TopicList } from '@/components/study/TopicList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';

export default function SubjectRoute() {
  const { data: subject } = subjectIdSchema.safeParse(useLocalSearchParams().subject);
  if (subject === undefined) return <Redirect href="/study" />;
  return (
    <ScreenFrame>
      <StackHeader title={SUBJECTS[subject].title} subtitle="Model-written study notes" />
      <TopicList subject={subject} />
      <ActionBar>
        <Button
          label="Practise this subject"
          onPress={() => router.push({ pathname: '/study/setup', params: { subject } })}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
