const GREEN = '#098653';
const DARK_GREEN = '#066B42';
const LEAF = '#3DC98A';
const INK = '#18382C';
const GOLD = '#F2CB6B';
const STONE = '#B9CFC3';

const GROUND = `<rect x="58" y="168" width="104" height="8" rx="3" fill="${STONE}"/>`;
const LEFT_TREE = `<path d="M45 150v-24" stroke="currentColor" stroke-width="3"/><circle cx="45" cy="116" r="15" fill="${LEAF}"/><path d="M34 150h22l-3 26H37z" fill="currentColor"/>`;
const RIGHT_TREE = `<g transform="translate(130 0)">${LEFT_TREE}</g>`;

/** SVG content for a 220 by 190 view box. `currentColor` is the theme's text colour. */
export const ILLUSTRATIONS = {
  door: `<path d="M70 168V68a40 40 0 0 1 80 0v100z" fill="#fff"/>
    <path d="M79 68a31 31 0 0 1 62 0z" fill="${GOLD}"/>
    <path d="M110 58V37M103 61 88 46M117 61l15-15M100 68a10 10 0 0 1 20 0" stroke="#fff" stroke-width="3" fill="none"/>
    <rect x="79" y="73" width="62" height="95" fill="${GREEN}"/>
    <path d="M87 82h19v34H87zM114 82h19v34h-19zM87 133h19v27H87zM114 133h19v27h-19z" fill="${DARK_GREEN}"/>
    <rect x="101" y="122" width="18" height="5" rx="2" fill="${GOLD}"/>${GROUND}${LEFT_TREE}${RIGHT_TREE}`,
  search: `<path d="M68 168V88l42-36 42 36v80z" fill="#fff"/>
    <path d="M60 92l50-44 50 44" stroke="${GREEN}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round" fill="none"/>
    <rect x="82" y="124" width="24" height="44" fill="${GREEN}"/><path d="M82 121a12 12 0 0 1 24 0z" fill="${GOLD}"/>${GROUND}${LEFT_TREE}
    <circle cx="148" cy="120" r="25" fill="${GOLD}" stroke="${DARK_GREEN}" stroke-width="7"/>
    <path d="M134 118a15 15 0 0 1 12-12" stroke="#fff" stroke-width="4" stroke-linecap="round" fill="none"/>
    <path d="M167 139l18 18" stroke="${DARK_GREEN}" stroke-width="10" stroke-linecap="round"/>`,
  calendar: `<rect x="62" y="52" width="96" height="116" rx="10" fill="#fff"/>
    <path d="M62 82V62a10 10 0 0 1 10-10h76a10 10 0 0 1 10 10v20z" fill="${GREEN}"/>
    <path d="M86 44v16M134 44v16" stroke="currentColor" stroke-width="6" stroke-linecap="round"/>
    <path d="M80 101h8M106 101h8M132 101h8M80 125h8M132 125h8M80 149h8M106 149h8" stroke="${STONE}" stroke-width="9" stroke-linecap="round"/>
    <circle cx="110" cy="125" r="13" fill="${GOLD}"/>
    <path d="M104 125l4 5 8-9" stroke="${INK}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round" fill="none"/>${GROUND}${RIGHT_TREE}`,
  messages: `<path d="M58 46h74a14 14 0 0 1 14 14v32a14 14 0 0 1-14 14H78l-20 16v-16a14 14 0 0 1-14-14V60a14 14 0 0 1 14-14z" fill="#fff"/>
    <path d="M64 68h60M64 84h36" stroke="${STONE}" stroke-width="7" stroke-linecap="round"/>
    <path d="M108 94h56a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14v15l-19-15h-37a14 14 0 0 1-14-14v-24a14 14 0 0 1 14-14z" fill="${GREEN}"/>
    <path d="M118 120h.1M136 120h.1M154 120h.1" stroke="${GOLD}" stroke-width="10" stroke-linecap="round"/>`,
  sign: `<path d="M76 168V40M66 52h96M98 52v16M148 52v16" stroke="currentColor" stroke-width="6" stroke-linecap="round"/>
    <rect x="86" y="66" width="74" height="68" rx="8" fill="${GREEN}"/>
    <path d="M103 100a20 20 0 0 1 40 0z" fill="${GOLD}"/>
    <path d="M123 100V80M123 100l-14-14M123 100l14-14" stroke="${GREEN}" stroke-width="2.5"/>
    <path d="M102 116h42" stroke="#fff" stroke-width="7" stroke-linecap="round"/>${GROUND}${LEFT_TREE}`,
  heart: `<path d="M68 168V88l42-36 42 36v80z" fill="#fff"/>
    <path d="M60 92l50-44 50 44" stroke="${GREEN}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round" fill="none"/>
    <path d="M110 144l-22-22a14 14 0 0 1 22-17 14 14 0 0 1 22 17z" fill="${GOLD}"/>${GROUND}${LEFT_TREE}${RIGHT_TREE}`,
  cloud: `<circle cx="142" cy="68" r="22" fill="${GOLD}"/>
    <path d="M74 124a24 24 0 0 1-2-48 34 34 0 0 1 65 2 23 23 0 1 1 9 46z" fill="#fff"/>
    <path d="M86 138l-6 14M112 138l-9 22M138 138l-6 14" stroke="${LEAF}" stroke-width="6" stroke-linecap="round"/>`,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
