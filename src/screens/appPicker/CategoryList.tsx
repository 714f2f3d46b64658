import React from 'react';
import CheckboxRow from '../../components/CheckboxRow';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import { APP_CATEGORY_LABELS } from '../../constants/labels';
import { APP_CATEGORIES } from '../../device/AppCatalog';
import { toggleItem } from '../../utils/arrays';
import type { SelectionListProps } from './useSelectionDraft';

const CategoryList: React.FC<SelectionListProps> = ({ apps, selection, onChange }) => (
    <Column>
        <InlineNotice text="A category also covers apps that you install later. Each app declares its own category." />
        {APP_CATEGORIES.map(category => {
            const memberLabels = apps.filter(app => app.category === category).map(({ label }) => label);
            return (
                <CheckboxRow
                    key={category}
                    label={APP_CATEGORY_LABELS[category]}
                    description={memberLabels.join(', ') || 'No apps yet'}
                    isChecked={selection.categories.includes(category)}
                    onPress={() => onChange({ categories: toggleItem(selection.categories, category) })}
                />
            );
        })}
    </Column>
);

export default CategoryList;
