import type { ReactNode } from 'react'
import type { IconName } from '@/shared/ui'
import { Glyph } from '../shell/Glyph'

interface SectionProps {
  title: string
  action?: ReactNode
  children: ReactNode
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <section className='panel-section'>
      <div className='panel-row'>
        <h3>{title}</h3>
        {action}
      </div>
      {children}
    </section>
  )
}

export interface Option<Value> {
  value: Value
  label: string
  icon?: IconName
}

interface OptionGroupProps<Value> {
  label: string
  hidesLabel?: boolean
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function OptionGroup<Value>({ label, hidesLabel, options, value, onChange }: OptionGroupProps<Value>) {
  return (
    <div className='panel-row'>
      {!hidesLabel && <span className='option-label'>{label}</span>}
      <div className='option-group' role='group' aria-label={label}>
        {options.map(option => (
          <button
            key={option.label}
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.icon && <Glyph name={option.icon} size={14} />}
            {option.label}
          </button>
        ))}
      </div>
    </div>
  )
}

export function ActionButton({
  icon,
  label,
  onClick,
}: {
  icon: IconName
  label: string
  onClick: () => void
}) {
  return (
    <button className='action-button' onClick={onClick}>
      <Glyph name={icon} size={13} />
      {label}
    </button>
  )
}
