import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Field, IconButton } from '@/components';
import { t } from '@/i18n';

const QUERY_LIMIT = 200;
// Searches take turns on one connection, so one for each key would leave the last waiting.
const TYPING_PAUSE_MS = 120;

/** Keeps its own text, so that a key redraws nothing else, and reports it when typing pauses. */
export function QueryField({ onQuery }: { onQuery(query: string): void }): ReactNode {
    const [typed, setTyped] = useState('');
    useEffect(() => {
        const pause = setTimeout(() => onQuery(typed), TYPING_PAUSE_MS);
        return () => clearTimeout(pause);
    }, [typed, onQuery]);

    const clear = (
        <IconButton
            icon={X}
            colour="quiet"
            label={t('search.clear')}
            onPress={() => setTyped('')}
        />
    );
    return (
        <Field
            label={t('search.field')}
            hideLabel
            placeholder={t('search.field')}
            icon={Search}
            value={typed}
            maxLength={QUERY_LIMIT}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={typed ? clear : undefined}
            onChangeText={setTyped}
        />
    );
}
