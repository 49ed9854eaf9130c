import { type ReactElement, useEffect } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { toRequestError, useCreateProblemReportMutation } from '@app/api';
import { Banner, RequestErrorBanner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { DiscardPrompt } from '@app/components/Dialog';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import type { ScreenProps } from '@app/navigation/routes';

import { NoteField } from '../components/NoteField';
import {
  PROBLEM_TYPES,
  ProblemTypeField,
} from '../components/ProblemTypeField';
import { useOrderChange } from '../hooks/useOrderChange';
import { noteSchema } from '../noteSchema';

const reportSchema = z.object({
  type: z.enum(PROBLEM_TYPES),
  notes: noteSchema,
});

export function ProblemReportScreen({
  navigation,
  route,
}: ScreenProps<'ProblemReport'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const reportChange = useOrderChange(orderId);
  const [createReport, { isLoading, isSuccess, isError, error }] =
    useCreateProblemReportMutation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { type: undefined, notes: '' },
  });

  const submitReport = handleSubmit(problemReportRequest =>
    reportChange(
      createReport({ id: orderId, problemReportRequest }),
      t('orders.problem.done'),
    ),
  );

  // Navigating in an effect lets DiscardPrompt first render with `hasChanges` false.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <ScreenLayout
      header={{ title: t('orders.problem.title'), variant: 'modal' }}
      footer={
        <>
          {isError && <SubmitError error={error} />}
          <Button
            label={t('orders.problem.send')}
            isBusy={isLoading}
            onPress={() => submitReport()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <ProblemTypeField
            value={field.value}
            onChange={field.onChange}
            isMissing={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState }) => (
          <NoteField
            label={t('orders.problem.notes')}
            placeholder={t('orders.problem.notesPlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            isTooLong={fieldState.invalid}
          />
        )}
      />
      <DiscardPrompt hasChanges={isDirty && !isSuccess} />
    </ScreenLayout>
  );
}

function SubmitError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { callSupport } = useExternalLinks();

  if (toRequestError(error).fields?.type?.includes('limit_reached')) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t('orders.problem.limitReached')}
        action={{ label: t('common.callUs'), onPress: callSupport }}
      />
    );
  }
  return <RequestErrorBanner error={error} />;
}
