import backup from './backup';
import common from './common';
import compose from './compose';
import editor from './editor';
import exporting from './export';
import home from './home';
import launch from './launch';
import lecture from './lecture';
import library from './library';
import paper from './paper';
import pdf from './pdf';
import pro from './pro';
import search from './search';
import settings from './settings';
import study from './study';
import stylus from './stylus';

export const en = {
    backup,
    common,
    compose,
    editor,
    export: exporting,
    home,
    launch,
    lecture,
    library,
    paper,
    pdf,
    pro,
    search,
    settings,
    study,
    stylus,
};
