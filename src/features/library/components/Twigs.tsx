import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { IconButton } from '@/components';
import { t } from '@/i18n';
import type { Twig } from '../utils/outline';

const INDENT = 14;
// Deeper levels stay at this one, so that their names keep their room.
const DEEPEST_INDENT = 6;

export function indentOf({ folder }: Twig): { paddingLeft: number } {
    return { paddingLeft: Math.min(folder.depth, DEEPEST_INDENT) * INDENT };
}

export function ExpandButton({
    twig,
    onToggle,
}: {
    twig: Twig;
    onToggle(id: string): void;
}): ReactNode {
    if (!twig.hasSections) return null;
    return (
        <IconButton
            icon={twig.expanded ? ChevronUp : ChevronDown}
            colour="quiet"
            label={t('library.expand', { name: twig.folder.name })}
            aria-expanded={twig.expanded}
            onPress={() => onToggle(twig.folder.id)}
        />
    );
}
