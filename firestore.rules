rules_version = '2';

// Everything that no rule allows is denied. No allow-list contains a role, plan or entitlement,
// so only the server can write one. docs/storage.md explains how to add a collection.
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {
    function isOwner() {
      return request.auth != null && request.auth.uid == userId;
    }

    // A withdrawal increments consentVersion and a deletion removes the document, so both reject
    // every write that was queued before them.
    function hasCurrentConsent() {
      let consent = get(/databases/$(database)/documents/users/$(userId)/consent/current).data;
      return consent.storeHealthData
        && consent.consentVersion == request.resource.data.consentVersion;
    }

    function isTombstone() {
      return hasOnlyFields(request.resource.data, ['isDeleted'])
        && request.resource.data.get('isDeleted', false) == true;
    }

    // A tombstone is final. Otherwise the later edit wins; an editedAt of 0 is an unknown time.
    function replacesStoredRecord(data) {
      return !('isDeleted' in resource.data)
        && (isTombstone() || (data.editedAt > 0 && data.editedAt >= resource.data.editedAt));
    }

    function isPermittedEdit(recordId) {
      let data = request.resource.data;
      return isOwner()
        && data.id == recordId
        && isString(recordId, 200)
        && data.editedAt is number
        && data.updatedAt == request.time
        && (resource == null || replacesStoredRecord(data))
        && hasCurrentConsent();
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'consentVersion', 'editedAt', 'updatedAt']));
    }

    // size() counts an emoji as two, and a zod schema as one, so maxLength is at least twice the schema's.
    function isString(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isWeekdayList(value) {
      return isList(value, 7) && value.hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    function isNullableNumber(value) {
      return value == null || value is number;
    }

    function isValidUser(data) {
      return data.keys().hasOnly(['locale', 'createdAt']) && data.locale in ['en', 'zh', 'es'];
    }

    allow get: if isOwner();
    allow create: if isOwner() && isValidUser(request.resource.data)
      && request.resource.data.createdAt == request.time;
    allow update: if isOwner() && isValidUser(request.resource.data)
      && request.resource.data.createdAt == resource.data.createdAt;

    match /consent/current {
      function isValidConsent(data) {
        return exists(/databases/$(database)/documents/users/$(userId))
          && data.keys().hasOnly(['storeHealthData', 'aiInsights', 'consentVersion', 'updatedAt'])
          && data.storeHealthData is bool
          && data.aiInsights is bool
          && (data.storeHealthData || !data.aiInsights)
          && data.updatedAt == request.time;
      }

      allow get: if isOwner();
      allow create: if isOwner() && isValidConsent(request.resource.data)
        && request.resource.data.consentVersion == 0;
      // Only the withdrawConsent function clears storeHealthData and increments consentVersion.
      allow update: if isOwner() && isValidConsent(request.resource.data)
        && request.resource.data.consentVersion == resource.data.consentVersion
        && (request.resource.data.storeHealthData || !resource.data.storeHealthData)
        && !('isDeletingData' in resource.data);
    }

    match /revisions/current {
      function isValid(data) {
        return data.keys().hasOnly(['consentVersion', 'collections'])
          && data.collections is map
          && data.collections.size() <= 50;
      }

      allow get: if isOwner();
      allow create, update: if isOwner() && isValid(request.resource.data) && hasCurrentConsent();
    }

    // Only the aiInsight function writes insights and their question count.
    match /insights/{recordId} {
      allow read: if isOwner();
    }

    match /insightReports/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['reason', 'text', 'source', 'ts'])
          && data.reason in ['inaccurate', 'harmful', 'offensive', 'unhelpful']
          && isString(data.text, 3000)
          && data.source in ['explainer', 'model']
          && data.ts is number;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /profile/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['birthYear', 'sex', 'heightCm', 'weightKg', 'unitSystem', 'goals'])
          && data.id == 'current'
          && isNullableNumber(data.birthYear)
          && data.sex in [null, 'female', 'male', 'other']
          && isNullableNumber(data.heightCm)
          && isNullableNumber(data.weightKg)
          && data.unitSystem in [null, 'metric', 'imperial']
          && data.goals.keys().hasOnly(['steps', 'distanceM', 'activeKcal', 'sleepMin'])
          && data.goals.steps is number
          && data.goals.distanceM is number
          && data.goals.activeKcal is number
          && data.goals.sleepMin is number;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /syncSettings/{recordId} {
      // `period` is absent: that toggle stays on the phone with the cycle data.
      function isValid(data) {
        return hasOnlyFields(data, ['enabled', 'types'])
          && data.id == 'current'
          && data.enabled is bool
          && data.types.keys().hasOnly(['steps', 'distance', 'calories', 'hr', 'restingHr', 'spo2',
            'sleep', 'workouts', 'height', 'weight'])
          && data.types.values().hasOnly([true, false]);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /ring/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'bleId', 'name', 'firmware', 'batteryPct', 'lastSyncAt', 'state', 'pairedAt',
            'historyStartAt', 'utcOffsetMin', 'syncConsentVersion'
          ])
          && isString(data.bleId, 512)
          && isString(data.name, 512)
          && isString(data.firmware, 512)
          && isNullableNumber(data.batteryPct)
          && isNullableNumber(data.lastSyncAt)
          && data.state in ['unpaired', 'connecting', 'connected', 'disconnected']
          && data.pairedAt is number
          && data.historyStartAt is number
          && data.utcOffsetMin is number
          && isNullableNumber(data.syncConsentVersion);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /samples/{recordId} {
      function isSeries(series) {
        return series is map && series.size() <= 10000;
      }

      function isValidType(series, type) {
        return isSeries(series.get(type + '_ring', {})) && isSeries(series.get(type + '_spot', {}));
      }

      function isValid(data) {
        return hasOnlyFields(data, ['series'])
          && isDate(data.id)
          && data.series.keys().hasOnly([
            'hr_ring', 'hrv_ring', 'spo2_ring', 'resp_ring', 'temp_ring', 'steps_ring',
            'distance_ring', 'calories_ring', 'stress_ring',
            'hr_spot', 'hrv_spot', 'spo2_spot', 'resp_spot', 'temp_spot', 'steps_spot',
            'distance_spot', 'calories_spot', 'stress_spot'
          ])
          && isValidType(data.series, 'hr')
          && isValidType(data.series, 'hrv')
          && isValidType(data.series, 'spo2')
          && isValidType(data.series, 'resp')
          && isValidType(data.series, 'temp')
          && isValidType(data.series, 'steps')
          && isValidType(data.series, 'distance')
          && isValidType(data.series, 'calories')
          && isValidType(data.series, 'stress');
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /spotChecks/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['type', 'ts', 'utcOffsetMin', 'value'])
          && data.type in ['hr', 'spo2']
          && data.ts is number
          && data.utcOffsetMin is number
          && data.value is number;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /sleepSessions/{recordId} {
      function isScoreComponents(components) {
        return components.keys().hasOnly([
            'duration', 'efficiency', 'deep', 'rem', 'latency', 'restfulness'
          ])
          && components.duration is number
          && components.efficiency is number
          && components.deep is number
          && components.rem is number
          && components.latency is number
          && components.restfulness is number;
      }

      function isValid(data) {
        return hasOnlyFields(data, [
            'date', 'utcOffsetMin', 'start', 'end', 'stages', 'score', 'components', 'avgHr',
            'lowestHr', 'avgHrv', 'avgSpo2', 'avgResp'
          ])
          && isDate(data.date)
          && data.utcOffsetMin is number
          && data.start is number
          && data.end is number
          && isList(data.stages, 1500)
          && isNullableNumber(data.score)
          && (data.components == null || isScoreComponents(data.components))
          && isNullableNumber(data.avgHr)
          && isNullableNumber(data.lowestHr)
          && isNullableNumber(data.avgHrv)
          && isNullableNumber(data.avgSpo2)
          && isNullableNumber(data.avgResp);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /sleepCorrections/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['recordedStart', 'recordedEnd', 'start', 'end', 'isFalseSleep'])
          && data.recordedStart is number
          && data.recordedEnd is number
          && isNullableNumber(data.start)
          && isNullableNumber(data.end)
          && data.isFalseSleep is bool;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /dailySummaries/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'utcOffsetMin', 'steps', 'distanceM', 'activeKcal', 'stress', 'sleepScore', 'asleepMin',
            'restingHr', 'hrvAvg', 'respAvg', 'tempC', 'tempDevC'
          ])
          && isDate(data.id)
          && data.utcOffsetMin is number
          && isNullableNumber(data.steps)
          && isNullableNumber(data.distanceM)
          && isNullableNumber(data.activeKcal)
          && isNullableNumber(data.stress)
          && isNullableNumber(data.sleepScore)
          && isNullableNumber(data.asleepMin)
          && isNullableNumber(data.restingHr)
          && isNullableNumber(data.hrvAvg)
          && isNullableNumber(data.respAvg)
          && isNullableNumber(data.tempC)
          && isNullableNumber(data.tempDevC);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /workouts/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'type', 'date', 'utcOffsetMin', 'start', 'end', 'pausedSec', 'steps', 'distanceM',
            'distanceSource', 'calories', 'avgHr', 'maxHr', 'heartRateSec', 'zoneMaxHr', 'zoneSec'
          ])
          && data.type in ['run', 'walk', 'cycle', 'strength', 'other']
          && isDate(data.date)
          && data.utcOffsetMin is number
          && data.start is number
          && data.end is number
          && data.pausedSec is number
          && isNullableNumber(data.steps)
          && isNullableNumber(data.distanceM)
          && data.distanceSource in [null, 'gps', 'steps']
          && isNullableNumber(data.calories)
          && isNullableNumber(data.avgHr)
          && isNullableNumber(data.maxHr)
          && data.heartRateSec is number
          && data.zoneMaxHr is number
          && isList(data.zoneSec, 5);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /workoutTracks/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['route', 'heartRates', 'pauses'])
          && isString(data.route, 500000)
          && isString(data.heartRates, 500000)
          && isString(data.pauses, 500000);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /medications/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'name', 'dose', 'times', 'days', 'active', 'effectiveFrom', 'utcOffsetMin',
            'previousSchedules'
          ])
          && isString(data.name, 512)
          && isString(data.dose, 512)
          && isList(data.times, 12)
          && isWeekdayList(data.days)
          && data.active is bool
          && data.effectiveFrom is number
          && data.utcOffsetMin is number
          && isList(data.previousSchedules, 2000);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /doseLogs/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['medicationId', 'scheduledAt', 'status', 'loggedAt'])
          && isString(data.medicationId, 200)
          && data.scheduledAt is number
          && data.status in ['pending', 'taken', 'skipped']
          && isNullableNumber(data.loggedAt);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /reminderSettings/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'moveReminder', 'workStart', 'workEnd', 'workDays', 'inactivityMin', 'hrAlerts',
            'hrHigh', 'hrLow', 'batteryReminder', 'morningBrief', 'briefTime'
          ])
          && data.id == 'current'
          && data.moveReminder is bool
          && isClockTime(data.workStart)
          && isClockTime(data.workEnd)
          && isWeekdayList(data.workDays)
          && data.inactivityMin is number
          && data.hrAlerts is bool
          && data.hrHigh is number
          && data.hrLow is number
          && data.batteryReminder is bool
          && data.morningBrief is bool
          && isClockTime(data.briefTime);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /customTags/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['name', 'createdAt'])
          && isString(data.name, 48)
          && data.createdAt is number;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /nightTags/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['tagIds']) && isDate(data.id) && isList(data.tagIds, 40);
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /heartRateAlerts/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, ['kind', 'start', 'end', 'utcOffsetMin', 'meanBpm', 'thresholdBpm'])
          && data.kind in ['high', 'low']
          && data.start is number
          && data.end is number
          && data.utcOffsetMin is number
          && data.meanBpm is number
          && data.thresholdBpm is number;
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }

    match /breathingStudies/{recordId} {
      function isValid(data) {
        return hasOnlyFields(data, [
            'startedAt', 'startDate', 'state', 'nightsDone', 'nights', 'events', 'eventsPerHour',
            'band'
          ])
          && data.startedAt is number
          && isDate(data.startDate)
          && data.state in ['active', 'complete', 'cancelled']
          && data.nightsDone in [0, 1, 2, 3]
          && isList(data.nights, 20)
          && isList(data.events, 10000)
          && isNullableNumber(data.eventsPerHour)
          && data.band in [null, 'normal', 'mild', 'elevated'];
      }

      allow read: if isOwner();
      allow create, update: if isPermittedEdit(recordId)
        && (isTombstone() || isValid(request.resource.data));
    }
  }
}
