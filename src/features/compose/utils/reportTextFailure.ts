import { showFailure } from '@/components';
import { t } from '@/i18n';

export function reportTextFailure(): void {
    showFailure(t('compose.textFailed'));
}
