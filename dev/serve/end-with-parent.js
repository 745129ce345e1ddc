// Neither the shell under npm nor Expo passes a signal on to its children, so
// each of them would live on, and hold its port.
const parent = process.ppid

setInterval(() => {
  if (process.ppid !== parent) process.exit()
}, 500).unref()
