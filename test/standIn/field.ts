import { getDocument, listDocuments, markDocumentRead } from "@shelftrail/domain/api/documents";
import { getVisit, listVisits } from "@shelftrail/domain/api/history";
import {
  downloadMedia,
  mediaIdTaken,
  mediaType,
  mediaUrlOf,
  uploadMedia,
} from "@shelftrail/domain/api/media";
import { notFound } from "@shelftrail/domain/api/problems";
import { checkIn, checkOut, saveAnswer, skipVisit, sync } from "@shelftrail/domain/api/sync";
import { getToday } from "@shelftrail/domain/api/today";
import { Problem } from "@shelftrail/domain/problem";
import { hasExpired } from "@shelftrail/domain/rules/documents";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { judgeBatch, readBatch, resultOf } from "@shelftrail/domain/rules/syncBatch";
import { page } from "./rows";

const SINGLE_CALLS = { checkin: checkIn, answer: saveAnswer, checkout: checkOut, skip: skipVisit };

const asInToday = (visit) =>
  visit.status === "checked_in" ? visit : { ...visit, observations: [] };

function withId(list, id) {
  const found = list.find((row) => row.id === id);
  if (!found) throw notFound();
  return found;
}

export function fieldRoutes(rows, clock) {
  function detailOf(visit) {
    const store = rows.stores.need(visit.storeId);
    const answers = visit.answers.map((answer) => ({
      ...answer,
      photoUrls: photosOf(answer)
        .filter((id) => rows.media.has(id))
        .map(mediaUrlOf),
    }));
    return {
      ...rows.asItStands(visit),
      answers,
      store,
      storeName: store.name,
      storeChain: store.chain,
      storeAddress: store.address,
      storeBranch: store.address,
      shownStatus: visit.status,
      promoterName: rows.users.need(visit.promoterId).name,
      photosTaken: answers.flatMap(photosOf).length,
      photosReceived: answers.flatMap(({ photoUrls }) => photoUrls).length,
      templates: rows.templates.where(({ id }) => visit.templateIds.includes(id)),
      exceptions: [],
    };
  }

  const visitsFor = (user) =>
    rows.visits
      .where(({ promoterId }) => user.role !== "promoter" || promoterId === user.id)
      .map(detailOf);

  const historyOf = (user) =>
    visitsFor(user)
      .filter(({ cancelled, status }) => !cancelled || status !== "pending")
      .sort((a, b) => b.date.localeCompare(a.date));

  const documentsFor = (user) =>
    rows.documents
      .where(
        (document) =>
          user.role !== "promoter" ||
          (!hasExpired(document, rows.today()) &&
            (document.audience === "all" || document.promoterIds.includes(user.id))),
      )
      .map((document) => ({
        ...document,
        readAt: document.reads.find(({ userId }) => userId === user.id)?.readAt ?? null,
      }));

  function markRead(user, id, at = clock.now().toISOString()) {
    const { readAt, reads } = withId(documentsFor(user), id);
    if (!readAt) rows.documents.edit(id, { reads: [...reads, { userId: user.id, readAt: at }] });
  }

  function takeBatch(user, changes, sentAt) {
    const held = rows.visits.where(({ promoterId }) => promoterId === user.id).map(rows.asItStands);
    const records = {
      ledger: rows.ledger,
      visits: held.map((visit) => ({
        visit,
        store: rows.stores.need(visit.storeId),
        editedTemplateIds: [],
      })),
      templates: rows.templateVersions,
      products: rows.products.where(),
      unplanned: {
        promoterId: user.id,
        forbiddenForMs: null,
        stores: held.map(({ storeId, date }) => ({
          ...rows.stores.need(storeId),
          lastOnRoute: date,
        })),
        takenIds: [...rows.visits.keys()],
      },
    };
    const { timezone } = rows.company;
    const receipt = { now: clock.now(), sentAt, timezone, deactivatedAt: null };
    const { verdicts, visits, reads } = judgeBatch(readBatch(changes), records, receipt);
    for (const { sent, outcome } of verdicts)
      if (outcome === "applied") rows.ledger.push(sent.clientId);
    for (const [id, visit] of visits) {
      if (!rows.visits.has(id)) rows.visits.add(visit);
      if (!held.includes(visit)) rows.editVisit(id, visit);
    }
    for (const { documentId, fileUrl, at } of reads) {
      const read = documentsFor(user).find(({ id }) => id === documentId);
      if (read && read.fileUrl === (fileUrl ?? read.fileUrl)) markRead(user, documentId, at);
    }
    const named = verdicts.map(({ sent }) => sent.visitId);
    const replied = visitsFor(user).filter(({ id }) => named.includes(id));
    return { verdicts, visits: replied.map((visit) => ({ ...visit, observations: undefined })) };
  }

  function wholeBatch({ user, body, language }) {
    const { verdicts, visits } = takeBatch(user, body.changes, body.sentAt);
    return { results: verdicts.map((verdict) => resultOf(verdict, language)), visits };
  }

  const batchOfOne = ([type, endpoint]) => [
    endpoint,
    ({ user, params, body }) => {
      const { verdicts, visits } = takeBatch(user, [{ ...body, type, visitId: params.id }]);
      if (verdicts[0].outcome instanceof Problem) throw verdicts[0].outcome;
      return visits[0];
    },
  ];

  function today({ user }) {
    const date = rows.today();
    const isShown = (visit) =>
      visit.date < date
        ? visit.status === "checked_in"
        : !visit.onPlan && visit.status !== "pending";
    return {
      date,
      routes: rows.routes
        .where((route) => route.promoterId === user.id && route.published && route.date >= date)
        .map(({ id }) => rows.routeDetail(id))
        .map((route) => ({ ...route, visits: route.visits.map(detailOf).map(asInToday) })),
      otherVisits: visitsFor(user).filter(isShown),
      stores: rows.stores.where(),
      templates: rows.templates.where(),
      earlierTemplates: rows.templateVersions.filter((old) => rows.templates.get(old.id) !== old),
    };
  }

  function upload({ body, file }) {
    const stored =
      rows.media.get(body.id) ??
      rows.media.add({
        id: body.id,
        bytes: file.buffer,
        mime: mediaType.catch("image/jpeg").parse(file.mimetype),
      });
    if (!stored.bytes.equals(file.buffer)) throw mediaIdTaken();
    return { ...stored, url: mediaUrlOf(stored.id) };
  }

  return [
    [getToday, today],
    [sync, wholeBatch],
    ...Object.entries(SINGLE_CALLS).map(batchOfOne),
    [listVisits, ({ user }) => page(historyOf(user))],
    [getVisit, ({ user, params }) => withId(visitsFor(user), params.id)],
    [uploadMedia, upload],
    [downloadMedia, ({ params }) => rows.media.need(params.id).bytes],
    [listDocuments, ({ user }) => page(documentsFor(user))],
    [getDocument, ({ user, params }) => withId(documentsFor(user), params.id)],
    [markDocumentRead, ({ user, params, body }) => markRead(user, params.id, body.at)],
  ];
}
