import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TEXT_LIMITS} from '@domain/text';
import {AppText, Avatar, Column, Sheet, StarInput, SubmitButton, TextField} from '../design-system';
import {useAction} from '../firebase';

interface RatingSheetProps {
  isOpen: boolean;
  title: string;
  /** The name of the rated person. */
  name: string;
  commentHint?: string;
  submitRating(rating: {stars: number; comment: string}): Promise<unknown>;
  onClose: () => void;
}

const STAR_WORD_KEYS = ['prompt', 'word1', 'word2', 'word3', 'word4', 'word5'] as const;

export function RatingSheet(props: RatingSheetProps): ReactElement {
  const {isOpen, title, name, commentHint, submitRating, onClose} = props;
  const {t} = useTranslation();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const submit = useAction(async () => {
    await submitRating({stars, comment});
    onClose();
  });
  const footer = (
    <SubmitButton
      label={t('rating.submit')}
      disabledReason={stars === 0 ? t('rating.chooseStars') : undefined}
      error={submit.error}
      isPending={submit.isPending}
      onPress={submit.run}
    />
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} footer={footer}>
      <Column align="center" gap="sm">
        <Avatar name={name} size={64} />
        <StarInput value={stars} onChange={setStars} />
        <AppText aria-live="polite" variant="label" color="body">
          {t(`rating.${STAR_WORD_KEYS[stars]!}`)}
        </AppText>
      </Column>
      <TextField
        multiline
        label={t('rating.comment')}
        hint={commentHint}
        maxLength={TEXT_LIMITS.ratingComment}
        value={comment}
        onChangeText={setComment}
      />
    </Sheet>
  );
}
