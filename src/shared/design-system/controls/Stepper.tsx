import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../basics/AppText';
import {Row} from '../basics/Layout';
import {IconButton} from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

export function Stepper({label, value, minimum, maximum, onChange}: StepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <AppText fill variant="rowTitle">
        {label}
      </AppText>
      <IconButton
        icon="minus"
        variant="filled"
        label={t('decrease', {label})}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="cardTitle" align="center" style={{minWidth: 28}}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        variant="filled"
        label={t('increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
