/** Checklists to start from. Names, sections and items are keys below `inspections.templates`. */
export const TEMPLATES = [
  {
    name: 'monthly',
    icon: 'calendar-check',
    sections: {
      equipment: ['receiverSwitches', 'receiverPower', 'detectors', 'extinguishers', 'pumps', 'exitLights'],
      escape: ['fireDoors', 'exits', 'fireShutters'],
      flame: ['combustibles', 'hotWork'],
      other: ['previousDefects']
    }
  },
  {
    name: 'receiver',
    icon: 'alarm-panel',
    sections: {
      receiver: [
        'mainsLamp',
        'noIndications',
        'continuityTest',
        'operationTest',
        'batteryTest',
        'zoneMap',
        'eventLog',
        'switchWarningLamp'
      ]
    }
  },
  {
    name: 'nonFireAlarm',
    icon: 'bell-check',
    sections: {
      nonFireAlarm: [
        'zoneChecked',
        'deviceFound',
        'causeRemoved',
        'occupantsInformed',
        'noRepeatAlarm',
        'interlocksRestored',
        'equipmentRestored'
      ]
    }
  }
]

export function buildTemplateItems(t, template) {
  return Object.entries(template.sections).flatMap(([sectionKey, itemKeys]) =>
    itemKeys.map((itemKey) => ({
      label: t(`inspections.templates.items.${itemKey}`),
      section: t(`inspections.templates.sections.${sectionKey}`)
    }))
  )
}
