export type KeywordKind = 'expiry' | 'production' | 'batch';

/**
 * Regular expression sources for the captions that precede a printed code, lower-case and without
 * accents. Each string holds the alternatives of one language or region.
 */
export const KEYWORD_SOURCES: Record<KeywordKind, readonly string[]> = {
  expiry: [
    'exp(?!ort)|before|best ?(?:by|if|bef)|(?:used?|sell|enjoy|freeze|fresh) ?(?:by|thru)|until',
    '\\bb\\.?b\\.?[def]?(?![a-z])|\\be\\.?d?(?=[:. ]*\\d)',
    'consommer|avant|jusqu|\\b(?:dlc|ddm|dluo)',
    'haltbar|verbrauchen|\\bmhd',
    'consum|\\bcad|\\bvenc|\\bvto|\\bval(?:idade|[:. ])|\\bscad|\\bentro',
    'houdbaar|\\bt\\.?[hg]\\.?t|bast fore|beds?t f[oø]r|parasta ennen',
    'spozyc|trvanlivost|spotreb|megorzi|\\bskt|\\btett',
    'sebelum|\\bhsd|годен|유통기한|소비기한|期限|有效|到期',
  ],
  production: [
    'pr[o0]d(?!uct\\b|uced? (?:of|in|by|for))|\\bprd|\\bpro(?![a-z])|\\bmf[gd]|manufactur|\\bdom\\b',
    'pack(?:ed(?! in| by| for)|ing| ?date)|\\bpk[dg]|(?:baked|made|frozen|roasted|laid) on|\\b[mp]\\.?d?(?=[:. ]*\\d)',
    '\\bfab|emballe|hergestellt|abgepackt|\\belab|envasado|confezionato',
    '\\bnsx|изготовл|제조|製造|生产',
  ],
  batch: ['\\bl[o0]t|batch|charge|\\bb\\.?no?\\b|\\bl(?=[:. -]*\\d)'],
};
