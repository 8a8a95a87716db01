import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActionButton, Block, Glyph, Label, ProgressBar, RowGroup } from '@/components';
import { t } from '@/i18n';
import type { Progress } from '../utils/Job';
import type { Outcome } from '../utils/outcome';

export function ProgressCard({
    step,
    fraction,
    onCancel,
}: Progress & { onCancel(): void }): ReactNode {
    const label = t(`backup.step.${step}`);
    return (
        <RowGroup>
            <Block flexDirection="row" alignItems="center" gap="m" padding="m">
                <Block flex={1} gap="s">
                    <Label variant="strong">{label}</Label>
                    <ProgressBar label={label} fraction={fraction} />
                </Block>
                <ActionButton
                    kind="secondary"
                    label={t('common.cancel')}
                    disabled={step === 'switching'}
                    onPress={onCancel}
                />
            </Block>
        </RowGroup>
    );
}

export function OutcomeCard({ failed, title, detail }: Outcome): ReactNode {
    const ink = failed ? 'danger' : 'text';
    return (
        <Block
            role="alert"
            flexDirection="row"
            gap="sm"
            padding="m"
            borderRadius="l"
            backgroundColor={failed ? 'dangerFill' : 'recessed'}
        >
            <Glyph icon={failed ? CircleAlert : CircleCheck} colour={ink} />
            <Block flex={1} gap="xs">
                <Label variant="strong" color={ink}>
                    {title}
                </Label>
                <Label variant="detail" color="text">
                    {detail}
                </Label>
            </Block>
        </Block>
    );
}
