import { useContext, useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { t } from '@/i18n';
import { NAME_LIMIT, nameSchema } from '@/services/database/names';
import { ActionButton } from '../ActionButton';
import { Block } from '../Block';
import { Field } from '../Field';
import { askToConfirm } from './askToConfirm';
import { EnclosingSheet, openSheet } from './sheets';

interface Naming {
    /** The name being changed. Without it, the form creates. */
    initial?: string;
    limit?: number;
    /** Stores the name, or resolves with a reason to refuse it. If it fails, the form stays. */
    save(name: string): Promise<string | void>;
}

interface NameFormProps extends Naming {
    close(): void;
    /** More controls, between the field and the button. */
    children?: ReactNode;
}

function useDiscardQuestion(hasTyped: boolean, close: () => void): void {
    const intercept = useContext(EnclosingSheet);
    useEffect(() => {
        if (!hasTyped) return;
        intercept?.(async () => {
            const question = {
                title: t('common.discardTitle'),
                action: t('common.discard'),
                danger: true,
            };
            if (await askToConfirm(question)) close();
        });
        return () => intercept?.(null);
    }, [hasTyped, intercept, close]);
}

export function NameForm({
    initial,
    limit = NAME_LIMIT,
    save,
    close,
    children,
}: NameFormProps): ReactNode {
    const [text, setText] = useState(initial ?? '');
    const [error, setError] = useState<string>();
    const [saving, setSaving] = useState(false);
    useDiscardQuestion(text.trim() !== (initial ?? ''), close);

    async function submit(): Promise<void> {
        if (saving) return;
        const name = v.safeParse(nameSchema(limit), text);
        if (!name.success) {
            const missing = name.issues[0].type === 'non_empty';
            return setError(missing ? t('common.nameMissing') : t('common.nameTooLong', { limit }));
        }
        setSaving(true);
        const refusal = await save(name.output).catch(() => t('common.notSaved'));
        setSaving(false);
        if (refusal) setError(refusal);
        else close();
    }

    return (
        <Block gap="m">
            <Field
                label={t('common.name')}
                value={text}
                error={error}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                submitBehavior="submit"
                onChangeText={(typed) => {
                    setText(typed);
                    setError(undefined);
                }}
                onSubmitEditing={submit}
            />
            {children}
            <ActionButton
                label={initial === undefined ? t('common.create') : t('common.save')}
                busy={saving}
                onPress={submit}
            />
        </Block>
    );
}

export function askForName({ title, ...naming }: Naming & { title: string }): void {
    openSheet({ title, content: (close) => <NameForm {...naming} close={close} /> });
}
