export type SceneKind = 'parcel' | 'licence' | 'vehicle';

export interface SceneDetails {
  /** The holder of the licence. */
  name?: string;
  /** The vehicle's number plate. */
  plate?: string;
}

function drawText(x: number, y: number, size: number, text: string, attributes = ''): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${escapedText}</text>`;
}

function drawTable(top: number): string {
  const planks = [0.2, 0.5, 0.85].map(fraction => {
    const y = top + (480 - top) * fraction;
    return `<path d="M0 ${y}L640 ${y - 14}" stroke="#6f4a2b" stroke-width="2" opacity=".45"/>`;
  });
  return `<rect y="${top}" width="640" height="480" fill="#946843"/>${planks.join('')}`;
}

function drawParcel(): string {
  const bars = Array.from(
    {length: 19},
    (_, index) => `<rect x="${10 + index * 4.6}" y="44" width="${1 + (index % 3)}" height="20"/>`,
  );
  return `<rect width="640" height="480" fill="#dfe4e1"/>${drawTable(215)}
    <path d="M130 360l200 72 250-84-150-60z" opacity=".45" filter="url(#blur)"/>
    <path d="M150 170l175 52v190l-175-62z" fill="#d3a366"/>
    <path d="M325 222l175-62v178l-175 74z" fill="#ac7c45"/>
    <path d="M150 170l178-54 172 44-175 62z" fill="#e6bd86"/>
    <path d="M222 191l178-57 34 9-177 59z" fill="#f3dfb9"/>
    <path d="M222 191l35 11v58l-35-11z" fill="#e8cd9c"/>
    <g transform="translate(352 262) skewY(-20.5)">
      <rect width="112" height="74" rx="3" fill="#eceae4"/>
      ${drawText(10, 19, 11, 'DELIVER TO', 'font-weight="700"')}
      <path d="M10 28h84M10 36h56" stroke="#555" stroke-width="3"/>${bars.join('')}
    </g>
    <g transform="translate(172 300) skewY(18.5)" fill="#a3261d">
      ${drawText(0, 14, 20, 'FRAGILE', 'font-weight="700"')}
    </g>`;
}

function drawLicence(name: string): string {
  const fields = [
    ['NAME', name.toUpperCase()],
    ['LICENCE NO.', 'SPECIMEN 0000'],
    ['CLASS · EXPIRES', 'B · 14 MAR 2030'],
  ].map(
    ([label, value], index) =>
      drawText(176, 96 + index * 62, 12, label!, 'fill="#4d6455"') +
      drawText(176, 120 + index * 62, 20, value!, 'font-weight="700" fill="#17251c"'),
  );
  return `${drawTable(0)}
    <g transform="translate(68 100) rotate(-3)">
      <rect x="8" y="12" width="500" height="306" rx="20" opacity=".5" filter="url(#blur)"/>
      <rect width="500" height="306" rx="20" fill="#e9f2e4"/>
      <path d="M0 20A20 20 0 0 1 20 0h460a20 20 0 0 1 20 20v40H0z" fill="#1f6b43"/>
      ${drawText(26, 39, 23, 'DRIVER’S LICENCE', 'font-weight="700" fill="#fff"')}
      <circle cx="438" cy="244" r="40" fill="#d7e3b9" stroke="#bcce94" stroke-width="5"/>
      <rect x="26" y="82" width="128" height="162" rx="6" fill="#c5d6e2"/>
      <rect x="78" y="165" width="24" height="38" fill="#5b3823"/>
      <path d="M34 244q4-46 42-50l14 14 14-14q38 4 42 50z" fill="#28466e"/>
      <ellipse cx="90" cy="142" rx="30" ry="37" fill="#6d452b"/>
      <path d="M59 138q-3-38 31-38t31 38q-6-20-31-20t-31 20z" fill="#1b1512"/>
      ${fields.join('')}
      <path d="M34 282q14-30 20-4t18-8 16 4 22-8 30 4" fill="none" stroke="#23346b" stroke-width="2"/>
    </g>`;
}

function drawVehicle(plate: string): string {
  return `<rect width="640" height="480" fill="#c4dcec"/>
    <g fill="#4f7f48" filter="url(#blur)">
      <circle cx="60" cy="200" r="110"/><circle cx="190" cy="230" r="70"/>
      <circle cx="590" cy="190" r="120"/><circle cx="470" cy="240" r="60"/>
    </g>
    <rect y="250" width="640" height="60" fill="#d8cdb6"/>
    <rect y="310" width="640" height="170" fill="#75767a"/>
    <ellipse cx="320" cy="418" rx="180" ry="26" opacity=".55" filter="url(#blur)"/>
    <g fill="#191a1d">
      <rect x="176" y="320" width="42" height="90" rx="16"/>
      <rect x="422" y="320" width="42" height="90" rx="16"/>
      <rect x="298" y="350" width="44" height="92" rx="18"/>
      <path d="M196 110q4-52 56-54h136q52 2 56 54l4 40H192z"/>
      <rect x="152" y="160" width="24" height="38" rx="8"/>
      <rect x="464" y="160" width="24" height="38" rx="8"/>
    </g>
    <path d="M204 98h232l24 148-8 96q-4 24-32 24H220q-28 0-32-24l-8-96z" fill="#f2bd16"/>
    <path d="M220 112h200l17 114H203z" fill="#33495a"/>
    <path d="M300 112h54l-70 114h-54z" fill="#fff" opacity=".16"/>
    <path d="M320 226l46-64M172 192l22 20M468 192l-22 20" stroke="#191a1d" stroke-width="4"/>
    <path d="M181 250h278" stroke="#1d6b3c" stroke-width="12"/>
    <g fill="#fbf7e4" stroke="#26272b" stroke-width="6">
      <circle cx="222" cy="298" r="20"/><circle cx="418" cy="298" r="20"/>
    </g>
    <path d="M284 392q0-50 36-50t36 50z" fill="#d9a30c"/>
    <rect x="255" y="280" width="130" height="38" rx="4" fill="#fff" stroke="#26272b" stroke-width="2"/>
    ${drawText(320, 305, 17, plate, 'font-weight="700" text-anchor="middle" fill="#a3261d"')}`;
}

/** A 1,280 × 960 SVG that resembles a phone photo. */
export function drawScene(kind: SceneKind, details: SceneDetails = {}): string {
  const {name = 'Tunde Adeyemi', plate = 'KJA-482XY'} = details;
  const scenes = {parcel: drawParcel(), licence: drawLicence(name), vehicle: drawVehicle(plate)};
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="0 0 640 480" font-family="sans-serif">
    <filter id="blur" x="-30%" y="-60%" width="160%" height="220%"><feGaussianBlur stdDeviation="7"/></filter>
    <radialGradient id="vignette" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/></radialGradient>
    ${scenes[kind]}
    <rect width="640" height="480" fill="url(#vignette)"/>
  </svg>`;
}
