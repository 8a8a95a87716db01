import * as v from 'valibot';

export const NAME_LIMIT = 60;
/** A note's title may be longer, since it often comes from a file's name. */
export const TITLE_LIMIT = 255;

const NOTHING_VISIBLE = /^[ \p{Cf}\ufe00-\ufe0f]*$/u;

/** A name as it is stored: on one line, trimmed, and of 1 to `limit` characters. */
export function nameSchema(limit: number): v.GenericSchema<string> {
    return v.pipe(
        v.string(),
        v.transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
        v.transform((text) => (NOTHING_VISIBLE.test(text) ? '' : text)),
        v.nonEmpty('A name is empty'),
        // By code point, so that an emoji or a rare ideograph counts once.
        v.check((name) => [...name].length <= limit, 'A name is too long'),
    );
}
