import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DisputeReference, ReportReason} from '@domain/documents/dispute';
import {useImageUpload, type ImageUpload} from '@/features/images';
import {useAction, useRequestId, type Action} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';

export interface ReportFormState {
  reason: ReportReason | null;
  setReason(reason: ReportReason): void;
  text: string;
  setText(text: string): void;
  photo: ImageUpload;
  /** Empty until the first submission. */
  errors: Partial<Record<'reason' | 'text' | 'photo', string>>;
  submit: Action<[]>;
}

export function useReportForm({refType, refId}: DisputeReference): ReportFormState {
  const {t} = useTranslation('disputes');
  const {server} = useServices();
  const navigation = useAppNavigation();
  const [reportId] = useRequestId();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const photo = useImageUpload();
  const errors = {
    reason: reason === null ? t('report.reasonMissing') : undefined,
    text: text.trim() === '' ? t('report.textMissing') : undefined,
    photo: photo.isIncomplete ? t('report.photoIncomplete') : undefined,
  };
  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (reason === null || errors.text || errors.photo) {
      return;
    }
    const report = {refType, refId, reportId, reason, text, imageId: photo.imageId};
    const {disputeId} = await server.call('openDispute', report);
    // Returns to the case if the form was opened from it, and replaces the form otherwise.
    navigation.popTo('Dispute', {disputeId});
  });
  return {reason, setReason, text, setText, photo, errors: isSubmitted ? errors : {}, submit};
}
