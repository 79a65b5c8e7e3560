import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardsSkeleton,
  Column,
  DiscardGuard,
  ResourceView,
  Screen,
  SubmitButton,
} from '@/shared/design-system';
import type {Resource} from '@/shared/firebase';
import type {FormSubmission} from '../hooks/useEditorForm';

/** Shown until the data that an editor starts from has arrived. */
export function PendingScreen(props: {title: string; resource: Resource<unknown>}): ReactElement {
  return (
    <Screen isPlain title={props.title}>
      <ResourceView
        resource={props.resource}
        skeleton={<CardsSkeleton heights={[76, 76, 76, 160]} />}>
        {() => null}
      </ResourceView>
    </Screen>
  );
}

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  footnote?: string;
  form: FormSubmission;
  children: ReactNode;
}

export function EditorScreen(props: EditorScreenProps): ReactElement {
  const {title, subtitle, saveLabel, footnote, form, children} = props;
  const {t} = useTranslation('admin');
  const footer = (
    <SubmitButton
      label={saveLabel}
      error={form.error}
      isPending={form.isPending}
      footnote={form.hasVisibleErrors ? t('fixErrors') : footnote}
      onPress={form.submit}
    />
  );
  return (
    <Screen isPlain title={title} subtitle={subtitle} footer={footer}>
      <Column gap="lg">{children}</Column>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
