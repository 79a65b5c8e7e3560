import type {ReactElement} from 'react';
import {toLandmarkSummary, type LandmarkSummary} from '@domain/documents/campus';
import {queryLandmarks} from '@domain/queries/campuses';
import {LandmarkField} from '@/features/landmarks';
import type {FieldMessages} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';

interface CampusLandmarkFieldProps extends FieldMessages {
  campusId: string;
  value: LandmarkSummary | null;
  onChange(landmark: LandmarkSummary): void;
}

/** Chooses an active landmark of any campus, not only the user's own. */
export function CampusLandmarkField(props: CampusLandmarkFieldProps): ReactElement {
  const {campusId, onChange, error, ...fieldProps} = props;
  const landmarks = useQuery(queryLandmarks(campusId));
  return (
    <LandmarkField
      {...fieldProps}
      landmarks={landmarks.data?.filter(({isActive}) => isActive) ?? []}
      error={useErrorText(landmarks.error) ?? error}
      onChange={landmark => onChange(toLandmarkSummary(landmark))}
    />
  );
}
