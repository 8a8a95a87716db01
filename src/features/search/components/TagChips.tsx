import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode } from 'react';
import { Chip } from '@/components';
import type { Tag } from '@/services/database/tags';

interface TagChipsProps {
    tags: readonly Tag[];
    chosenIds: readonly string[];
    onToggle(tag: Tag): void;
}

export function TagChips({ tags, chosenIds, onToggle }: TagChipsProps): ReactNode {
    return tags.map((tag) => (
        <Chip
            key={tag.id}
            icon={Hash}
            label={tag.name}
            selected={chosenIds.includes(tag.id)}
            onPress={() => onToggle(tag)}
        />
    ));
}
