/** The page works without this script, with its times in UTC. */
export const PAGE_SCRIPT = `
const timeFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' })
for (const element of document.querySelectorAll('time[data-local]')) {
  element.textContent = timeFormat.format(new Date(element.dateTime))
}

const openedUrl = document.querySelector('[data-opened-url]')?.dataset.openedUrl
if (openedUrl) navigator.sendBeacon(openedUrl)

for (const composer of document.querySelectorAll('details.composer')) {
  composer.addEventListener('toggle', () => {
    if (composer.open) composer.querySelector('textarea').focus()
  })
}
`
