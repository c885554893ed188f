import { BY_STATUS, DAY, MINUTE, weightOf } from './equipment';

const MAJOR = weightOf('major');
const GRACE = 10 * MINUTE;

/**
 * Checks one asset's alarms against the truth and the reports that the server
 * has been given. A report of a failure stands unless good news with a later
 * date arrived after it, or at most ten minutes before. If that happens to a
 * live failure, a clock has stepped back, and the failure is masked until
 * monitoring repeats it: no server could tell it from a late event.
 */
export function auditor(counts) {
  let standing = [];
  let goodNews = [];
  /** For each closed alarm, what its closer had been shown. */
  const closes = new Map();
  let newestFailedStatus = -Infinity;

  function hearGoodNews(news) {
    goodNews.push(news);
    standing = standing.filter((bad) => {
      // A date taken from a server clock that has since stepped back is void.
      const isVoid = bad.at !== bad.stated && bad.arrivedAt > news.arrivedAt;
      const isOverruled =
        bad.channel === news.channel && (bad.at < news.at || isVoid);
      if (isOverruled && bad.failure.isLive) counts.masked += 1;
      return !isOverruled;
    });
    if (news.channel === BY_STATUS && news.at > newestFailedStatus) {
      for (const close of closes.values()) close.sawFailedStatus = false;
      newestFailedStatus = -Infinity;
    }
  }

  function hearBadNews(news) {
    if (news.channel === BY_STATUS) {
      newestFailedStatus = Math.max(newestFailedStatus, news.at);
    }
    const isOverruled = goodNews.some(
      (good) =>
        good.channel === news.channel &&
        good.at > news.at &&
        Math.abs(news.arrivedAt - good.arrivedAt) <= GRACE,
    );
    if (news.weight < MAJOR) return;
    if (!isOverruled) standing.push(news);
    else if (news.failure.isLive) counts.masked += 1;
  }

  function covers(alarm, report, pushedWeight) {
    const isStatus = report.channel === BY_STATUS;
    const needed = isStatus ? MAJOR : report.weight;
    if (!isStatus && alarm.faultCode.toUpperCase() !== report.channel) {
      return false;
    }
    if (alarm.clearedAt) return false;
    if (!alarm.closedAt) return pushedWeight(alarm.id) >= needed;
    const close = closes.get(alarm.id);
    return (
      close.weight >= needed &&
      (isStatus
        ? close.sawFailedStatus
        : report.order <= close.order ||
          (report.at <= close.at && close.at <= report.arrivedAt))
    );
  }

  let order = 0;
  return {
    /** Notes the reports of one call, which arrived at the server's `now`. */
    hear(reports, now) {
      order += 1;
      goodNews = goodNews.slice(-300);
      const heard = reports.map((report) => {
        const stated = Date.parse(report.event.at);
        const at = stated > now + DAY ? now : stated;
        return { ...report, at, stated, arrivedAt: now, order };
      });
      // Far future times count as the arrival, in their own order.
      const newest = Math.max(...heard.map(({ stated }) => stated));
      for (const news of heard) {
        if (news.at !== news.stated) news.at -= (newest - news.stated) / DAY;
      }
      for (const news of heard.sort((a, b) => a.at - b.at)) {
        if (news.failure) hearBadNews(news);
        else hearGoodNews(news);
      }
    },

    /** Notes a close. One of a cleared alarm has shown nobody a live failure. */
    noteClose(alarm, now) {
      closes.set(alarm.id, {
        weight: alarm.clearedAt ? -1 : weightOf(alarm.severity),
        sawFailedStatus: newestFailedStatus > -Infinity,
        at: now,
        order,
      });
      if (closes.size > 200) closes.delete(closes.keys().next().value);
    },

    /** Says what is wrong, if anything is. */
    audit({ status, alarms }, pushedWeight) {
      standing = standing.filter(({ failure }) => failure.isLive);
      for (const report of standing) {
        counts.checks += 1;
        const isCritical = report.weight > MAJOR;
        if (status !== 'failed' && (isCritical || status !== 'degraded')) {
          return `The asset is ${status} despite ${JSON.stringify(report.event)}`;
        }
        const known = alarms.filter((a) => !a.closedAt || closes.has(a.id));
        if (!known.some((alarm) => covers(alarm, report, pushedWeight))) {
          return `Nobody knows of ${JSON.stringify(report.event)}`;
        }
      }
      const open = alarms
        .filter(({ closedAt }) => !closedAt)
        .map(({ faultCode }) => faultCode.toUpperCase());
      return new Set(open).size < open.length
        ? 'A fault has two open alarms'
        : undefined;
    },
  };
}
