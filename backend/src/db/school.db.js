/** Returns the school in the shape of school.json, or undefined before configure-school. */
export async function findSchool(database) {
  const { rows } = await database.query(
    `SELECT name, time_zone AS "timeZone", class_ids AS classes,
            json_build_object('referenceMonday', reference_monday,
                              'referenceParity', reference_parity) AS "weekParity",
            periods, holidays, subjects, allergens,
            legal_notice_url AS "legalNoticeUrl", privacy_policy_url AS "privacyPolicyUrl"
     FROM school`,
  );
  return rows[0];
}

export async function saveSchool(database, school) {
  await database.query(
    `INSERT INTO school (name, time_zone, class_ids, reference_monday, reference_parity, periods,
                         holidays, subjects, allergens, legal_notice_url, privacy_policy_url)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (is_singleton) DO UPDATE
     SET name = $1, time_zone = $2, class_ids = $3, reference_monday = $4, reference_parity = $5,
         periods = $6, holidays = $7, subjects = $8, allergens = $9, legal_notice_url = $10,
         privacy_policy_url = $11`,
    [
      school.name,
      school.timeZone,
      school.classes,
      school.weekParity.referenceMonday,
      school.weekParity.referenceParity,
      JSON.stringify(school.periods),
      JSON.stringify(school.holidays),
      JSON.stringify(school.subjects),
      JSON.stringify(school.allergens),
      school.legalNoticeUrl,
      school.privacyPolicyUrl,
    ],
  );
}

export async function updateWeekParity(database, { referenceMonday, referenceParity }) {
  await database.query(
    `UPDATE school SET reference_monday = $1, reference_parity = $2
     WHERE (reference_monday, reference_parity) <> ($1, $2)`,
    [referenceMonday, referenceParity],
  );
}
