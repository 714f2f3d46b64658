import React from 'react';
import { APP_CATEGORIES, type AppCategory, type SelectionContent } from '../../src/device/AppCatalog';
import { APPS_WITH_ICONS } from '../phone/appIcons';
import FormSheet from './FormSheet';

interface ActivityPickerProps {
    current: SelectionContent | null;
    onAnswer: (selection: SelectionContent | null) => void;
}

interface Group {
    field: keyof SelectionContent;
    title: string;
    items: { value: string; label: string; iconUri?: string }[];
}

export const SAMPLE_WEBSITES = ['news.example', 'shop.example', 'videos.example'];

const CATEGORY_LABELS: Record<AppCategory, string> = {
    social: 'Social',
    video: 'Entertainment',
    game: 'Games',
    news: 'News',
    audio: 'Music',
    image: 'Photos',
    maps: 'Travel',
    productivity: 'Productivity',
    uncategorised: 'Other',
};

const GROUPS: Group[] = [
    { field: 'packageNames', title: 'Apps', items: APPS_WITH_ICONS.map(app => ({ ...app, value: app.packageName })) },
    {
        field: 'categories',
        title: 'Categories',
        items: APP_CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] })),
    },
    { field: 'domains', title: 'Websites', items: SAMPLE_WEBSITES.map(value => ({ value, label: value })) },
];

function readSelection(data: FormData): SelectionContent {
    return {
        packageNames: data.getAll('packageNames').map(String),
        categories: APP_CATEGORIES.filter(category => data.getAll('categories').includes(category)),
        domains: data.getAll('domains').map(String),
    };
}

/** The iPhone's screen-time picker. */
const ActivityPicker: React.FC<ActivityPickerProps> = ({ current, onAnswer }) => (
    <FormSheet
        title="Choose activities"
        submitLabel="Done"
        onSubmit={data => onAnswer(readSelection(data))}
        onCancel={() => onAnswer(null)}>
        {GROUPS.map(({ field, title, items }) => (
            <fieldset key={field}>
                <legend>{title}</legend>
                <div className="rows">
                    {items.map(({ value, label, iconUri }) => (
                        <label key={value} className="row">
                            {iconUri && <img src={iconUri} alt="" width={28} height={28} />}
                            <span>{label}</span>
                            <input
                                type="checkbox"
                                name={field}
                                value={value}
                                defaultChecked={current?.[field].some(picked => picked === value)}
                            />
                        </label>
                    ))}
                </div>
            </fieldset>
        ))}
    </FormSheet>
);

export default ActivityPicker;
