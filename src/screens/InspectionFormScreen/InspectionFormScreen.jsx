import { zodResolver } from '@hookform/resolvers/zod'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useInspection, useSaveInspection } from '../../api/inspections'
import { useSite } from '../../api/sites'
import { useIsOnline } from '../../api/useConnection'
import { draftRemoved, selectDrafts, selectQueue } from '../../store/inspections'
import { useStyles } from '../../styles'
import { Button, SectionHeader } from '../../ui'
import { DiscardGuard } from '../components/DiscardGuard'
import { ErrorNotice } from '../components/ErrorNotice'
import { FormField } from '../components/FormField'
import { UploadProgress } from '../components/inspections/UploadProgress'
import { OfflineBar } from '../components/OfflineBar'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { Checklist } from './components/Checklist'
import { DateField } from './components/DateField'
import { PhotosField } from './components/PhotosField'
import { createInspectionSchema, MAX_NOTE_LENGTH } from './inspectionSchema'
import { useDraftAutosave } from './useDraftAutosave'

/** The route's params are an InspectionDraft. Leaving a new inspection keeps it as a draft. */
export function InspectionFormScreen({ navigation, route }) {
  const { content, isNew } = route.params
  const { id, siteId } = content
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const timeZone = useSite(siteId)?.timeZone
  const hasDraft = useSelector((state) => id in selectDrafts(state))
  const queueEntry = useSelector((state) => selectQueue(state)[id])
  const isSent = !isNew && !queueEntry
  const sentRecord = useInspection({ siteId, id, enabled: isSent }).data
  const saving = useSaveInspection()
  const form = useForm({ resolver: zodResolver(createInspectionSchema(timeZone)), defaultValues: content })
  const scrollViewRef = useRef(null)
  const fieldsRef = useRef(null)
  const [activePhotoSource, setActivePhotoSource] = useState(null)
  const isLocked = saving.isPending || saving.isSuccess

  useDraftAutosave(form, { isNew, isEnabled: !isLocked })

  useEffect(() => {
    if (saving.isSuccess) navigation.goBack()
  }, [saving.isSuccess, navigation])

  const scrollToView = useCallback((view) => {
    view.measureLayout(fieldsRef.current, (x, y) => scrollViewRef.current.scrollTo({ y }))
  }, [])

  const handleSubmit = form.handleSubmit((values) => {
    Keyboard.dismiss()
    saving.mutate({ content: values, isNew })
  })

  return (
    <ScreenLayout
      title={t(isNew ? 'inspections.new' : 'inspections.form.editTitle')}
      bar={
        !isOnline && <OfflineBar message={t(`inspections.form.${isSent ? 'offlineEdit' : 'offlineNew'}`)} />
      }
      footer={
        <>
          <ErrorNotice error={saving.error} keyPrefix="inspections.errors" />
          <UploadProgress inspectionId={id} />
          <Button
            label={t('inspections.form.save')}
            disabled={isSent && !isOnline}
            isBusy={isLocked || activePhotoSource !== null}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        <View ref={fieldsRef} collapsable={false} style={[styles.fields, isLocked && styles.locked]}>
          <ErrorNotice error={queueEntry?.refusal} keyPrefix="inspections.errors" tone="fault" />
          <DateField control={form.control} timeZone={timeZone} scrollToView={scrollToView} />
          <Checklist form={form} scrollToView={scrollToView} />
          <PhotosField
            control={form.control}
            photoDetails={sentRecord?.photoDetails}
            activeSource={activePhotoSource}
            onActiveSourceChange={setActivePhotoSource}
          />
          <SectionHeader title={t('inspections.note')} />
          <FormField
            control={form.control}
            name="note"
            label={t('inspections.note')}
            isLabelHidden
            placeholder={t('inspections.form.notePlaceholder')}
            multiline
            characterLimit={MAX_NOTE_LENGTH}
            inputStyle={styles.note}
          />
        </View>
      </ScreenScrollView>
      <DiscardGuard isActive={!isNew && hasDraft} onDiscard={() => dispatch(draftRemoved(id))} />
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
  note: { minHeight: 96 }
})
