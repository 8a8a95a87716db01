// Metro leaves this file, and so all that only it imports, out of release builds.
import { installBench } from '@/features/editor/benchHooks';
import { navigator } from '@/navigation/navigator';
import { connectStore } from '@/services/billing';
import { createStandInStore } from '@/services/billing/standInStore';
import { read, write } from '@/services/database/connection';
import type { SqlValue } from '@/services/database/sql';

const store = createStandInStore();
connectStore(store);
navigator.addListener('ready', () =>
    installBench((noteId) => navigator.navigate('Editor', { noteId })),
);

Object.assign(globalThis, {
    store,
    database: {
        all: (statement: string, params?: SqlValue[]) => read((sql) => sql.all(statement, params)),
        script: (statements: string) => write((sql) => sql.script(statements)),
    },
});
