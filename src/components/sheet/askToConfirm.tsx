import { t } from '@/i18n';
import { ActionButton } from '../ActionButton';
import { Label } from '../Label';
import { askInSheet } from './sheets';

interface Question {
    title: string;
    message?: string;
    /** The label of the button that goes ahead. */
    action: string;
    danger?: boolean;
}

export async function askToConfirm({ title, message, action, danger }: Question): Promise<boolean> {
    const confirmed = await askInSheet<boolean>({
        title,
        content: (answer) => (
            <>
                {message ? (
                    <Label color="quiet" textAlign="center" marginBottom="s">
                        {message}
                    </Label>
                ) : null}
                <ActionButton
                    kind={danger ? 'danger' : 'primary'}
                    label={action}
                    onPress={() => answer(true)}
                />
                <ActionButton
                    kind="secondary"
                    label={t('common.cancel')}
                    onPress={() => answer(false)}
                />
            </>
        ),
    });
    return confirmed ?? false;
}
