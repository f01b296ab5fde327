import type { DateTimePickerProps } from '@yamashiori/app/src/interfaces/dateTimePicker';

/** The app's own field, with the browser's picker laid invisibly over it. */
export function DateTimePicker({ mode, value, label, onChange, renderField }: DateTimePickerProps) {
    return (
        <div className="picker">
            <div inert aria-hidden>
                {renderField(() => undefined)}
            </div>
            <input
                type={mode}
                aria-label={label}
                value={value}
                max={mode === 'date' ? '9999-12-31' : undefined}
                onClick={(event) => event.currentTarget.showPicker()}
                onChange={(event) => event.target.value && onChange(event.target.value)}
            />
        </div>
    );
}
