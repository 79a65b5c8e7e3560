import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {MAX_ID_NUMBER_LENGTH, parseIdNumber} from '@domain/idNumber';
import {findPatternProblem} from '@domain/idPattern';
import {Column, InlineNotice, TextField} from '@/shared/design-system';

type IdPatterns = Pick<Campus, 'idRegex' | 'staffIdRegex'>;

function MatchResult(props: {
  text: string;
  userRole: 'student' | 'staff';
  patterns: IdPatterns;
}): ReactElement {
  const {text, userRole, patterns} = props;
  const {t} = useTranslation(['admin', 'common', 'errors']);
  const title = t(`common:role.${userRole}`);
  const problem = findPatternProblem(patterns[userRole === 'student' ? 'idRegex' : 'staffIdRegex']);
  if (problem !== null) {
    return <InlineNotice tone="red" title={title} text={t(`errors:${problem}`)} />;
  }
  const idNumber = parseIdNumber(text, userRole, patterns);
  return idNumber === null ? (
    <InlineNotice icon="close-circle-outline" title={title} text={t('campus.testRefused')} />
  ) : (
    <InlineNotice
      tone="green"
      icon="check-circle-outline"
      title={title}
      text={t('campus.testAccepted', {idNumber})}
    />
  );
}

/** Shows what onboarding would do with a typed ID under the unsaved patterns. */
export function PatternTester({idRegex, staffIdRegex}: IdPatterns): ReactElement {
  const {t} = useTranslation('admin');
  const [text, setText] = useState('');
  const patterns = {idRegex: idRegex.trim(), staffIdRegex: staffIdRegex.trim()};
  return (
    <Column gap="sm">
      <TextField
        label={t('campus.test')}
        hint={t('campus.testHint')}
        icon="flask-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_ID_NUMBER_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
      />
      {text.trim() !== '' && (
        <>
          <MatchResult text={text} userRole="student" patterns={patterns} />
          <MatchResult text={text} userRole="staff" patterns={patterns} />
        </>
      )}
    </Column>
  );
}
