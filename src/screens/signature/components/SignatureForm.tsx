import { MAX_SIGNER_NAME_LENGTH, SIGNER_TYPES } from '@doorpost/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubmitProblemNotice } from '../../../components/report/SubmitProblemNotice';
import {
  Body,
  Button,
  Card,
  Field,
  Header,
  InputField,
  Screen,
  Segments,
  Text,
  Touchable,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useRuntime';
import { useAppDispatch } from '../../../hooks/useStore';
import { checkWork } from '../../../redux/drafts/draftWork';
import {
  signatureCleared,
  signerEdited,
  strokeDrawn,
} from '../../../redux/drafts/slice';
import { formatDayAndTime } from '../../../text/time';
import { joinDetails, SIGNER_TYPE_NAMES } from '../../../text/words';
import { theme } from '../../../theme';
import type { Draft, Stroke } from '../../../types/draft';
import { useSubmit } from '../useSubmit';
import { Confirming } from './Confirming';
import { SignaturePad } from './SignaturePad';

interface Props {
  draft: Draft;
  onBack(): void;
  onSubmitted(): void;
}

const SIGNERS = SIGNER_TYPES.map(value => ({
  value,
  label: SIGNER_TYPE_NAMES[value],
}));

export const SignatureForm: FC<Props> = ({ draft, onBack, onSubmitted }) => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const now = useNow();
  const { paperRef, submit, busy, problem, nameError, padError } = useSubmit(
    draft,
    onSubmitted,
  );
  const [drawing, setDrawing] = useState(false);
  const draftId = draft.id;
  const checked = checkWork(draft);

  const addStroke = (stroke: Stroke): void => {
    setDrawing(false);
    dispatch(
      strokeDrawn({ draftId, stroke, at: new Date(clock.now()).toISOString() }),
    );
  };

  return (
    <Screen
      dock={
        <>
          {problem && (
            <SubmitProblemNotice draftId={draftId} problem={problem} />
          )}
          <Button icon={Send} title="Submit" busy={busy} onPress={submit} />
        </>
      }
    >
      <Header
        title="Signature"
        subtitle={joinDetails(draft.facilityName, formatDayAndTime(now, now))}
        onBack={onBack}
      />
      <Body scrollEnabled={!drawing}>
        {checked.status === 'valid' && <Confirming work={checked.work} />}
        <Segments
          kind="radio"
          label="Who signs"
          value={draft.signerType}
          options={SIGNERS}
          onChange={signerType =>
            dispatch(signerEdited({ draftId, signer: { signerType } }))
          }
        />
        <Card>
          <InputField
            label="Signer’s name"
            error={nameError}
            value={draft.signerName}
            maxLength={MAX_SIGNER_NAME_LENGTH}
            onChangeText={signerName =>
              dispatch(signerEdited({ draftId, signer: { signerName } }))
            }
            // The signer is rarely the phone's owner, whose name autofill would offer.
            autoComplete="off"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <View style={styles.pad}>
            <Field label="Signature" error={padError}>
              <SignaturePad
                paperRef={paperRef}
                strokes={draft.strokes}
                invalid={Boolean(padError)}
                onPenDown={() => setDrawing(true)}
                onStroke={addStroke}
              />
            </Field>
            {draft.strokes.length > 0 && (
              <Touchable
                aria-label="Clear signature"
                disabled={busy}
                hitSlop={CLEAR_SLOP}
                onPress={() => dispatch(signatureCleared({ draftId }))}
                style={styles.clear}
              >
                <Text variant="label" color="primary">
                  Clear
                </Text>
              </Touchable>
            )}
          </View>
        </Card>
      </Body>
    </Screen>
  );
};

// Mostly upwards, away from the pad.
const CLEAR_SLOP = { top: 26, bottom: 6, left: 24, right: 16 };

const styles = StyleSheet.create({
  pad: { marginTop: theme.spacing.sm },
  clear: { position: 'absolute', top: 0, right: 0 },
});
