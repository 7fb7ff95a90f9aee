import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { discardQuestion, type Question } from '@/components/ui/question';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useFormExit } from '@/hooks/use-form-exit';
import { text } from '@/locales/en';

type Write = () => Promise<unknown>;

interface FormPageProps {
  title: string;
  changed: boolean;
  /** Null disables Save. */
  onSave: Write | null;
  /** Absent for something that is not saved yet. */
  deletion?: { title: string; message: string; run: Write };
  children: ReactNode;
}

/** A form with Save above the keyboard, and a question before anything is thrown away. */
export function FormPage({ title, changed, onSave, deletion, children }: FormPageProps): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  const { error, finish } = useFormExit(changed, (leave) => setQuestion(discardQuestion(leave)));

  return (
    <ScrollPage
      title={title}
      error={error}
      mainButton={
        <Button
          kind="main"
          label={text.save}
          disabled={!onSave}
          onPress={() => onSave && finish(onSave)}
        />
      }
    >
      {children}
      {deletion ? (
        <Button
          kind="danger"
          label={text.delete}
          onPress={() =>
            setQuestion({ ...deletion, action: text.delete, onConfirm: () => finish(deletion.run) })
          }
        />
      ) : null}
      <ConfirmDialog question={question} onClose={() => setQuestion(null)} />
    </ScrollPage>
  );
}
