body { margin: 0; background: #1C1A42; color: #FFFFFF; font: 17px/1.6 Inter, system-ui, sans-serif; }
header { background: linear-gradient(#34439E, #1C1A42); }
header > div, main { max-width: 40rem; margin: auto; padding: 20px; }
nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 18px; }
nav strong { margin-right: auto; font-size: 20px; }
a { display: inline-block; padding: 9px 0; color: #FFD700; }
a[aria-current="true"] { color: inherit; text-decoration: none; }
h1 { margin: 48px 0 0; font-size: 36px; font-weight: 800; line-height: 1.2; }
h1::after { content: ""; display: block; width: 44px; height: 4px; margin-top: 10px; border-radius: 2px; background: #FFD700; }
h2 { margin: 36px 0 0; font-size: 21px; }
p { color: #BDB8E0; }
.summary { margin: 0; padding: 18px; border: 1px solid rgba(255, 255, 255, 0.14); border-radius: 20px; background: rgba(255, 255, 255, 0.11); color: inherit; font-weight: 600; }
