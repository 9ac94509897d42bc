import type { ResultAsync } from 'neverthrow';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { caseNameSchema } from '../../../domain';
import { Banner, Button, Sheet, TextField, useConfirm } from '../../../ui';
import { getCaseErrorMessage, type CaseError } from '../caseErrors';

interface CaseNameSheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly initialName: string;
  readonly submitLabel: string;
  /** If false, the return key only hides the keyboard, which may cover `children`. */
  readonly submitsOnReturn: boolean;
  /** Receives the trimmed, valid name. On success the sheet calls `onClose`. */
  readonly onSubmit: (name: string) => ResultAsync<unknown, CaseError>;
  readonly onClose: () => void;
  /** Further fields, shown below the name. */
  readonly children?: ReactNode;
}

export function CaseNameSheet({
  visible,
  title,
  initialName,
  submitLabel,
  submitsOnReturn,
  onSubmit,
  onClose,
  children,
}: CaseNameSheetProps): ReactElement {
  const requestConfirmation = useConfirm();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [submitError, setSubmitError] = useState<CaseError | null>(null);
  // Stays set after a success, because the return key still works while the sheet slides out.
  const isSubmitLockedRef = useRef(false);

  useEffect(() => {
    if (visible) isSubmitLockedRef.current = false;
  }, [visible]);

  const name = typedName ?? initialName;
  const parsedName = caseNameSchema.safeParse(name);
  const isBlank = name.trim() === '';
  const nameError = isBlank && !hasSubmitted ? null : parsedName.error?.issues[0].message;

  function closeSheet(): void {
    setTypedName(null);
    setHasSubmitted(false);
    setSubmitError(null);
    onClose();
  }

  async function handleSubmit(): Promise<void> {
    if (isSubmitLockedRef.current) return;
    setHasSubmitted(true);
    if (!parsedName.success) return;
    isSubmitLockedRef.current = true;
    Keyboard.dismiss();
    await onSubmit(parsedName.data).match(closeSheet, (error) => {
      isSubmitLockedRef.current = false;
      setSubmitError(error);
    });
  }

  async function handleDismiss(): Promise<void> {
    if (isSubmitLockedRef.current) return;
    const canClose =
      isBlank ||
      name.trim() === initialName ||
      (await requestConfirmation({
        title: 'Discard this name?',
        message: 'The name that you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={handleDismiss}
      footer={
        <>
          {submitError && <Banner message={getCaseErrorMessage(submitError)} />}
          <Button
            label={submitError?.type === 'storageFailure' ? 'Retry' : submitLabel}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus={typedName === null}
        label="Case name"
        placeholder="For example, Clinic seminar 4"
        enterKeyHint="done"
        value={name}
        error={nameError}
        onChangeText={setTypedName}
        onSubmitEditing={submitsOnReturn ? handleSubmit : undefined}
      />
      {children}
    </Sheet>
  );
}
