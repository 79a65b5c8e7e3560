// The colours and sizes are those of LOOK.md. Gaps are margins, because old browsers lack `gap`.
export const PAGE_STYLES = `
:root {
  --page: #F9FAFB; --card: #FFFFFF; --fill: #F3F4F6; --border: #E5E7EB; --banner: #111827;
  --heading: #111827; --body: #4B5563; --muted: #646B78; --blue: #2563EB;
  --green: #15803D; --green-tint: #F0FDF4; --orange: #C2410C; --orange-tint: #FFF7ED;
  --yellow: #A16207; --yellow-tint: #FEF9C3;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0B1120; --card: #151D2C; --fill: #222C3D; --border: #2E394C; --banner: #2E394C;
    --heading: #F9FAFB; --body: #CBD5E1; --muted: #9CA8BA; --blue: #93C5FD;
    --green: #4ADE80; --green-tint: #12301F; --orange: #FDBA74; --orange-tint: #3A2412;
    --yellow: #FDE047; --yellow-tint: #352B0B;
  }
}
* { box-sizing: border-box; margin: 0; }
body { max-width: 480px; margin: auto; padding: 0 16px 24px; background: var(--page); color: var(--body);
  font: 15px/22px Roboto, system-ui, sans-serif; overflow-wrap: break-word; }
h1 { margin-bottom: 2px; color: var(--heading); font-size: 26px; line-height: 32px; }
b { color: var(--heading); font-weight: 600; }
small { display: block; color: var(--muted); font-size: 13px; font-weight: 400; line-height: 18px; }
header { display: flex; align-items: center; min-height: 60px; }
header b { flex: 1; margin-left: 10px; font-size: 18px; font-weight: 700; }
header a { padding: 11px 0 11px 12px; color: var(--green); font-weight: 600; text-decoration: none; }
footer { padding-top: 4px; color: var(--muted); font-size: 13px; text-align: center; }
symbol { fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
#offline { margin-bottom: 12px; padding: 8px 12px; border-radius: 12px; background: var(--banner); color: #FFFFFF; font-size: 13px; }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip: rect(0 0 0 0); }
.icon { flex: none; width: 20px; height: 20px; }
.card { margin-bottom: 12px; padding: 16px; border: 1px solid var(--fill); border-radius: 16px; background: var(--card); }
.list > * + * { margin-top: 14px; }
.route { margin-top: 14px; padding: 8px 8px 12px; border-radius: 12px; background: var(--green-tint); }
.route svg { display: block; width: 100%; color: #FDE047; }
.route p { display: flex; padding: 0 6px; color: var(--heading); font-size: 14px; font-weight: 600; line-height: 20px; }
.route span { flex: auto; min-width: 30%; }
.route span + span { margin-left: 12px; text-align: right; }
.road, .travelled { fill: none; stroke: var(--green); stroke-width: 5; stroke-linecap: round; }
.road { stroke-dasharray: 1 10; opacity: .45; }
.pickup, .dropoff, .vehicle { stroke: #FFFFFF; stroke-width: 3; }
.pickup, .halo { fill: var(--green); }
.dropoff { fill: var(--blue); }
.halo { opacity: .2; }
.vehicle { fill: #111827; }
.position, .hint, .row { display: flex; align-items: center; }
.position { margin-top: 12px; font-size: 14px; }
.position span, .hint span { flex: 1; min-width: 0; margin-left: 8px; }
.position b { margin-left: 8px; padding: 1px 10px; border-radius: 99px; background: var(--green-tint); color: var(--green); font-size: 12px; }
.stale, .hint { padding: 10px 12px; border-radius: 12px; font-size: 13px; line-height: 18px; }
.stale { background: var(--yellow-tint); color: var(--yellow); }
.hint { background: var(--fill); }
.row p { flex: 1; min-width: 0; margin-left: 12px; }
.tile { display: flex; flex: none; align-items: center; justify-content: center; width: 44px; height: 44px;
  border-radius: 12px; background: var(--orange-tint); color: var(--orange); font-size: 17px; font-weight: 700; }
.round { border-radius: 50%; }
.plate { margin-left: 8px; padding: 3px 8px; border: 1.5px solid; border-radius: 8px; color: var(--heading); font-weight: 700; white-space: nowrap; }
li { position: relative; display: flex; align-items: center; justify-content: space-between; padding: 5px 0 5px 26px; color: var(--muted); }
li:before { content: ""; position: absolute; z-index: 1; left: 0; width: 8px; height: 8px; border: 2px solid var(--border); border-radius: 50%; background: var(--card); }
li + li:after { content: ""; position: absolute; top: -50%; left: 5px; width: 2px; height: 100%; background: var(--border); }
li.done { color: var(--heading); font-weight: 600; }
li.done:before, li.done:after { border-color: var(--green); background: var(--green); }
.empty { padding: 40px 20px; text-align: center; }
.empty h1 { margin-bottom: 8px; font-size: 22px; }
.empty .tile { width: 88px; height: 88px; margin: 0 auto 16px; }
.empty .icon { width: 44px; height: 44px; }
`.replace(/\s+/g, ' ');
