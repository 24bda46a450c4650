import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectSoundId, SOUND_IDS, soundSelected } from '../../../store/notifications'
import { Button, ListGroup, Notice, RadioRow } from '../../../ui'
import { Footnote } from './Footnote'
import { useSoundPreview } from './useSoundPreview'

const SOUND_ICONS = { siren: 'alarm-light-outline', bell: 'alarm-bell', pulse: 'square-wave' }

export function SoundPicker() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' })
  const dispatch = useDispatch()
  const selectedSoundId = useSelector(selectSoundId)
  const { status, startPreview, stopPreview } = useSoundPreview()
  const isPlaying = status === 'playing'

  function handleSelect(soundId) {
    dispatch(soundSelected(soundId))
    if (isPlaying) startPreview(soundId)
  }

  return (
    <>
      <ListGroup role="radiogroup" aria-label={t('settings.sound')}>
        {SOUND_IDS.map((soundId) => (
          <RadioRow
            key={soundId}
            icon={SOUND_ICONS[soundId]}
            tone={soundId === selectedSoundId ? 'primary' : 'neutral'}
            title={t(`sounds.${soundId}.name`)}
            subtitle={t(`sounds.${soundId}.description`)}
            isSelected={soundId === selectedSoundId}
            onPress={() => handleSelect(soundId)}
          />
        ))}
      </ListGroup>
      <Footnote>{t('settings.soundHint')}</Footnote>
      {status === 'failed' && <Notice icon="volume-off" message={t('settings.previewFailed')} />}
      <Button
        variant="tonal"
        isCompact
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'settings.stopPreview' : 'settings.preview')}
        onPress={isPlaying ? stopPreview : () => startPreview(selectedSoundId)}
      />
    </>
  )
}
