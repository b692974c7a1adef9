import { findTextProblem, LIMITS } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { Field, type TextBoxProps } from '../common';

interface NameFieldProps extends Omit<TextBoxProps, 'label'> {
  isSubmitted: boolean;
}

export const NameField = ({ isSubmitted, ...props }: NameFieldProps) => {
  const { t } = useTranslation();
  const isMissing = findTextProblem(props.value, LIMITS.nameLength) === 'empty';
  return (
    <Field
      {...props}
      label={t('profile.name')}
      limit={LIMITS.nameLength}
      error={isSubmitted && isMissing && t('profile.nameMissing')}
      autoCapitalize="words"
      autoComplete="given-name"
      enterKeyHint="done"
    />
  );
};
