"""Imports every model module, so that the metadata holds all tables."""

# ruff: noqa: F401
import callora.adverse_events.models
import callora.audit.models
import callora.auth.models
import callora.call_plans.models
import callora.calls.models
import callora.catalog.models
import callora.chemists.models
import callora.collateral.models
import callora.doctors.models
import callora.geofences.models
import callora.mail.models
import callora.passwords.models
import callora.rcpa.models
import callora.registry.models
import callora.samples.models
import callora.sync.models
import callora.territories.models
import callora.users.models
