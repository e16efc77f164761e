// SQL that builds API records, so that a hot path needs one query. `v` is a row of visits.

/**
 * The photos of answer `a` whose bytes have arrived from the visit's own promoter. The cast stands
 * outside the comparison, where under row security it would keep the index from being used.
 */
export const PHOTO_URLS = `case when a.type = 'photo' and jsonb_typeof(a.value) = 'array' then array(
    select '/media/' || cited from unnest(array(select jsonb_array_elements_text(a.value))::uuid[]) cited
    where (select m.uploader_id from media m where m.id = cited) = v.promoter_id
  ) else '{}' end`;

const ANSWERS = `(
  select coalesce(json_agg(answer), '[]') from (
    select a.id, a.visit_id as "visitId", a.template_id as "templateId", a.template_version as "templateVersion",
      a.step_id as "stepId", a.label, a.type, a.position, a.value, ${PHOTO_URLS} as "photoUrls",
      iso(a.answered_at) as "answeredAt", a.client_id as "clientId"
    from answers a where a.visit_id = v.id
    order by array_position(v.template_ids, a.template_id), a.template_id, a.position
  ) answer)`;

/** An `AnsweredVisit`. */
export const ANSWERED_VISIT = `(
  select to_json(visit) from (
    select v.id, v.route_id as "routeId", v.promoter_id as "promoterId", v.date, v.store_id as "storeId", v.seq,
      v.planned_min as "plannedMin", v.planned_arrival as "plannedArrival", v.template_ids as "templateIds",
      v.status, v.cancelled, v.flags, iso(v.check_in_at) as "checkInAt", v.check_in_lat as "checkInLat",
      v.check_in_lon as "checkInLon", v.check_in_accuracy_m as "checkInAccuracyM",
      v.check_in_dist_m as "checkInDistM", v.outside_radius as "outsideRadius",
      iso(v.check_out_at) as "checkOutAt", iso(v.skipped_at) as "skippedAt", v.skip_reason as "skipReason",
      iso(v.check_in_received_at) as "checkInReceivedAt", iso(v.end_received_at) as "endReceivedAt",
      v.revision, ${ANSWERS} as answers
  ) visit)`;
