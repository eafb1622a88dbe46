// Hermes lacks the `longOffset` zone name that @date-fns/tz reads, and gives NaN times without it.
// Each polyfill builds on the one before, so the order matters. All are forced, so that iOS and
// Android run the code that the tests do, and start without probing their own Intl.
import "@formatjs/intl-getcanonicallocales/polyfill-force.js"
import "@formatjs/intl-locale/polyfill-force.js"
import "@formatjs/intl-pluralrules/polyfill-force.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"
import "@formatjs/intl-numberformat/polyfill-force.js"
import "@formatjs/intl-numberformat/locale-data/en.js"
import "@formatjs/intl-datetimeformat/polyfill-force.js"
import "@formatjs/intl-datetimeformat/locale-data/en.js"
import "@formatjs/intl-datetimeformat/add-all-tz.js"
