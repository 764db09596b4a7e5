import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { type ReactElement, useEffect, useState } from 'react';
import { styled } from 'styled-components/native';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch } from '../../../state/hooks';
import { showWarning } from '../../../state/toast/toastSlice';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

export const HIGHLIGHT_BAR_HEIGHT = 48;

const Container = styled(Touchable)`
  width: ${HIGHLIGHT_BAR_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;

export function SpeakerButton({ text }: { text: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { speech } = useServices();
  const isScreenActive = useIsScreenActive();
  const [isSpeaking, setIsSpeaking] = useState(false);

  // Speech ends when its stop button leaves the screen.
  useEffect(
    () => (isSpeaking && isScreenActive ? speech.stopSpeaking : undefined),
    [isSpeaking, isScreenActive, speech],
  );

  async function startSpeaking(): Promise<void> {
    setIsSpeaking(true);
    await speech.speakText(text).catch(() => dispatch(showWarning("Couldn't read aloud on this phone")));
    setIsSpeaking(false);
  }

  return (
    <Container
      aria-label={isSpeaking ? 'Stop reading' : 'Read the weather aloud'}
      onPress={isSpeaking ? () => setIsSpeaking(false) : startSpeaking}
    >
      {isSpeaking ? (
        <Icon glyph={StopIcon} weight="fill" color="textAccent" />
      ) : (
        <Icon glyph={SpeakerHighIcon} />
      )}
    </Container>
  );
}
