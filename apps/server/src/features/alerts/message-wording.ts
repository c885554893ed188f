import {
  type AppLanguage,
  dotted,
  type NotificationText,
} from '@fault-tracker/contract';

/** What each topic's words are made from. */
interface Facts {
  feed_silent: { keyName: string; minutes: number };
  raise_rejected: { assetId: string | null; detail: string };
  escalated: { assetName: string; actorName: string; summary: string };
  work_order_not_sent: { assetName: string; reference: string };
  work_order_in_doubt: { assetName: string; reference: string };
}

export type Wording = {
  [Kind in keyof Facts]: (facts: Facts[Kind]) => NotificationText;
};

export const MESSAGE_WORDING: Record<AppLanguage, Wording> = {
  en: {
    feed_silent: ({ keyName, minutes }) => ({
      title: dotted('Monitoring is silent', keyName),
      body: `Nothing has arrived for ${minutes} min. New faults may go unreported.`,
    }),
    raise_rejected: ({ assetId, detail }) => ({
      title: dotted('A serious fault was rejected', assetId),
      body: `It made no alarm. The console lists it.\n${detail}`,
    }),
    escalated: ({ assetName, actorName, summary }) => ({
      title: dotted(`Escalated by ${actorName}`, assetName),
      body: summary,
    }),
    work_order_not_sent: ({ assetName, reference }) => ({
      title: dotted('Work order not sent', assetName),
      body: `Open alarm ${reference} to retry.`,
    }),
    work_order_in_doubt: ({ assetName, reference }) => ({
      title: dotted('Work order needs a manager', assetName),
      body: `The order for alarm ${reference} may have arrived. A manager has to check and decide.`,
    }),
  },
  de: {
    feed_silent: ({ keyName, minutes }) => ({
      title: dotted('Überwachung meldet sich nicht', keyName),
      body: `Seit ${minutes} Min. ist nichts eingegangen. Neue Störungen bleiben womöglich unbemerkt.`,
    }),
    raise_rejected: ({ assetId, detail }) => ({
      title: dotted('Schwere Störung abgewiesen', assetId),
      body: `Es entstand kein Alarm. Die Konsole führt sie auf.\n${detail}`,
    }),
    escalated: ({ assetName, actorName, summary }) => ({
      title: dotted(`Von ${actorName} eskaliert`, assetName),
      body: summary,
    }),
    work_order_not_sent: ({ assetName, reference }) => ({
      title: dotted('Arbeitsauftrag nicht gesendet', assetName),
      body: `Öffnen Sie Alarm ${reference}, um es erneut zu versuchen.`,
    }),
    work_order_in_doubt: ({ assetName, reference }) => ({
      title: dotted('Arbeitsauftrag braucht eine Entscheidung', assetName),
      body: `Der Auftrag zu Alarm ${reference} ist womöglich angekommen. Die Leitung muss das prüfen und entscheiden.`,
    }),
  },
  fr: {
    feed_silent: ({ keyName, minutes }) => ({
      title: dotted('La supervision est muette', keyName),
      body: `Rien n’est arrivé depuis ${minutes} min. De nouveaux dérangements peuvent passer inaperçus.`,
    }),
    raise_rejected: ({ assetId, detail }) => ({
      title: dotted('Un dérangement grave a été rejeté', assetId),
      body: `Aucune alarme n’a été créée. La console le répertorie.\n${detail}`,
    }),
    escalated: ({ assetName, actorName, summary }) => ({
      title: dotted(`Remontée par ${actorName}`, assetName),
      body: summary,
    }),
    work_order_not_sent: ({ assetName, reference }) => ({
      title: dotted('Ordre de travail non envoyé', assetName),
      body: `Ouvrez l’alarme ${reference} pour réessayer.`,
    }),
    work_order_in_doubt: ({ assetName, reference }) => ({
      title: dotted('Ordre de travail à vérifier', assetName),
      body: `L’ordre de l’alarme ${reference} est peut-être arrivé. Un responsable doit vérifier et décider.`,
    }),
  },
};
