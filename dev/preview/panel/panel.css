@import '@fontsource-variable/roboto';

body {
  margin: 0;
  background: #e5e7eb;
  color: #111827;
  font:
    14px/20px 'Roboto Variable',
    sans-serif;
}

#root {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}

h1 {
  margin: 0;
  font-size: 20px;
}

h2 {
  margin: 0;
  font-size: 14px;
}

p {
  margin: 0;
  color: #4b5563;
  overflow-wrap: anywhere;
}

button,
select {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: #f3f4f6;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

aside {
  display: grid;
  flex: 0 0 270px;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
}

.phone {
  display: grid;
  flex: 0 0 406px;
  gap: 8px;
}

.phone iframe {
  width: 390px;
  height: clamp(640px, 100vh - 130px, 844px);
  border: 8px solid #111827;
  border-radius: 40px;
  background: #fff;
}
