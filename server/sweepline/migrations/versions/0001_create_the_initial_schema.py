"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("name", name=op.f("uq_companies_name")),
    )
    op.create_table(
        "map_features",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("geometry", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_features")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "geofences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_geofences_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geofences")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_geofences_company_id_name")),
    )
    op.create_table(
        "terminals",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sim_number", sa.Text(), nullable=True),
        sa.Column("installed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("detached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_company_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["previous_company_id"], ["companies.id"], name=op.f("fk_terminals_previous_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terminals")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "driver", "officer", "family", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "zh", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("alarms_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role IN ('admin', 'driver')) = (company_id IS NOT NULL)",
            name=op.f("ck_users_company_matches_role"),
        ),
        sa.CheckConstraint(
            "phone IS NOT NULL OR email IS NOT NULL", name=op.f("ck_users_has_identifier")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_tokens_push_token")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "driver_invitations",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_driver_invitations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_driver_invitations_created_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_driver_invitations")),
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_ref", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("sender_company_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notices_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_company_id"], ["companies.id"], name=op.f("fk_notices_sender_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_notices_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
        sa.UniqueConstraint(
            "sender_company_id", "client_ref", name=op.f("uq_notices_sender_company_id_client_ref")
        ),
    )
    op.create_index(op.f("ix_notices_sent_at"), "notices", ["sent_at"], unique=False)
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("plate_key", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sweeper",
                "compactor",
                "tanker",
                "other",
                name="vehicletype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("terminal_id", sa.Text(), nullable=True),
        sa.Column("terminal_assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("terminal_moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("speed_limit_kmh", sa.Integer(), nullable=False),
        sa.Column("system_volts", sa.Integer(), nullable=False),
        sa.Column("geofence_id", sa.Uuid(), nullable=True),
        sa.Column("photo_filename", sa.Text(), nullable=True),
        sa.Column("depot_lat", sa.Double(), nullable=False),
        sa.Column("depot_lng", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_vehicles_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_vehicles_driver_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["geofence_id"], ["geofences.id"], name=op.f("fk_vehicles_geofence_id")
        ),
        sa.ForeignKeyConstraint(
            ["terminal_id"], ["terminals.id"], name=op.f("fk_vehicles_terminal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("driver_id", name=op.f("uq_vehicles_driver_id")),
        sa.UniqueConstraint("plate_key", name=op.f("uq_vehicles_plate_key")),
        sa.UniqueConstraint("terminal_id", name=op.f("uq_vehicles_terminal_id")),
    )
    op.create_index(op.f("ix_vehicles_company_id"), "vehicles", ["company_id"], unique=False)
    op.create_index(op.f("ix_vehicles_geofence_id"), "vehicles", ["geofence_id"], unique=False)
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "boundary",
                "overtime",
                "overspeed",
                "tamper",
                "lowVoltage",
                "offline",
                name="alarmtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "acknowledged", "closed", name="alarmstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("condition_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column(
            "geofence", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "conditionCleared",
                "settingsChanged",
                "administrator",
                name="alarmclosereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("handled_by", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["handled_by"], ["users.id"], name=op.f("fk_alarms_handled_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_alarms_vehicle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(
        op.f("ix_alarms_company_id_raised_at"), "alarms", ["company_id", "raised_at"], unique=False
    )
    op.create_index(
        op.f("ix_alarms_company_id_started_at_id"),
        "alarms",
        ["company_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alarms_company_id_type_started_at_id"),
        "alarms",
        ["company_id", "type", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alarms_handled_by"),
        "alarms",
        ["handled_by"],
        unique=False,
        postgresql_where=sa.text("handled_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_alarms_vehicle_id_closed_at"), "alarms", ["vehicle_id", "closed_at"], unique=False
    )
    op.create_index(
        "uq_alarms_active",
        "alarms",
        ["vehicle_id", "type"],
        unique=True,
        postgresql_where=sa.text("state <> 'closed'"),
    )
    op.create_table(
        "notice_channel_counts",
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("app", "sms", "voice", name="noticechannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("delivered_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_channel_counts_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notice_id", "channel", name=op.f("pk_notice_channel_counts")),
    )
    op.create_table(
        "notice_reads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_reads_notice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notice_reads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "notice_id", name=op.f("pk_notice_reads")),
    )
    op.create_table(
        "positions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.SmallInteger(), nullable=True),
        sa.Column("acc_on", sa.Boolean(), nullable=True),
        sa.Column("voltage", sa.Double(), nullable=True),
        sa.Column("is_outlier", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_positions_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "vehicle_id",
            "ts",
            name=op.f("pk_positions"),
            postgresql_include=["lat", "lng", "speed_kmh", "heading"],
        ),
    )
    op.create_table(
        "share_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_share_codes_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_share_codes_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_share_codes")),
        sa.UniqueConstraint("vehicle_id", name=op.f("uq_share_codes_vehicle_id")),
    )
    op.create_table(
        "share_members",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_share_members_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_share_members_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "user_id", name=op.f("pk_share_members")),
    )
    op.create_index(op.f("ix_share_members_user_id"), "share_members", ["user_id"], unique=False)
    op.create_table(
        "sos_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("client_ref", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("sent", "received", "resolved", name="sosstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("alerted_admin_count", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("position_ts", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "position_source",
            sa.Enum("phone", "terminal", name="positionsource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("triggered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("escalation_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by"],
            ["users.id"],
            name=op.f("fk_sos_calls_acknowledged_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_sos_calls_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"],
            ["users.id"],
            name=op.f("fk_sos_calls_resolved_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sos_calls_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_sos_calls_vehicle_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sos_calls")),
        sa.UniqueConstraint("user_id", "client_ref", name=op.f("uq_sos_calls_user_id_client_ref")),
    )
    op.create_index(
        op.f("ix_sos_calls_company_id_created_at"),
        "sos_calls",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sos_calls_escalation_due_at"),
        "sos_calls",
        ["escalation_due_at"],
        unique=False,
        postgresql_where=sa.text("escalation_due_at IS NOT NULL"),
    )
    op.create_table(
        "terminal_events",
        sa.Column("terminal_id", sa.Text(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_terminal_events_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("terminal_id", "ts", "name", name=op.f("pk_terminal_events")),
    )
    op.create_index(
        op.f("ix_terminal_events_vehicle_id"), "terminal_events", ["vehicle_id"], unique=False
    )
    op.create_table(
        "tracked_vehicles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("tracked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracked_vehicles_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_tracked_vehicles_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "vehicle_id", name=op.f("pk_tracked_vehicles")),
    )
    op.create_table(
        "trips",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("departed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_trips_vehicle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "departed_at", name=op.f("pk_trips")),
    )
    op.create_table(
        "vehicle_states",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery_volts", sa.Double(), nullable=True),
        sa.Column("position_ts", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("trip_departed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_overtime_raised", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "is_offline_raised", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("rule_state", sa.JSON(), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_vehicle_states_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_vehicle_states")),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "alarm_actions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "opened",
                "acknowledged",
                "reopened",
                "closed",
                name="alarmhistorykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_alarm_actions_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alarm_actions_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_actions")),
    )
    op.create_index(op.f("ix_alarm_actions_alarm_id"), "alarm_actions", ["alarm_id"], unique=False)
    op.create_index(op.f("ix_alarm_actions_user_id"), "alarm_actions", ["user_id"], unique=False)
    op.create_table(
        "deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "idempotency_key",
            sa.Uuid(),
            server_default=sa.text("gen_random_uuid()"),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=True),
        sa.Column("sos_call_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum(
                "push", "sms", "voice", "mail", name="deliverychannel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum("sos", "normal", "bulk", name="deliverypriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), server_default="", nullable=False),
        sa.Column("title", sa.Text(), server_default="", nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("data", sa.JSON(), server_default="{}", nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sos_call_id"],
            ["sos_calls.id"],
            name=op.f("fk_deliveries_sos_call_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_channel_priority_next_attempt_at"),
        "deliveries",
        ["channel", "priority", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deliveries_notice_id_channel"),
        "deliveries",
        ["notice_id", "channel"],
        unique=False,
        postgresql_where=sa.text("notice_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deliveries_sos_call_id"),
        "deliveries",
        ["sos_call_id"],
        unique=False,
        postgresql_where=sa.text("sos_call_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(
        op.f("ix_deliveries_sos_call_id"),
        table_name="deliveries",
        postgresql_where=sa.text("sos_call_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_deliveries_notice_id_channel"),
        table_name="deliveries",
        postgresql_where=sa.text("notice_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_deliveries_channel_priority_next_attempt_at"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_alarm_actions_user_id"), table_name="alarm_actions")
    op.drop_index(op.f("ix_alarm_actions_alarm_id"), table_name="alarm_actions")
    op.drop_table("alarm_actions")
    op.drop_table("vehicle_states")
    op.drop_table("trips")
    op.drop_table("tracked_vehicles")
    op.drop_index(op.f("ix_terminal_events_vehicle_id"), table_name="terminal_events")
    op.drop_table("terminal_events")
    op.drop_index(
        op.f("ix_sos_calls_escalation_due_at"),
        table_name="sos_calls",
        postgresql_where=sa.text("escalation_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sos_calls_company_id_created_at"), table_name="sos_calls")
    op.drop_table("sos_calls")
    op.drop_index(op.f("ix_share_members_user_id"), table_name="share_members")
    op.drop_table("share_members")
    op.drop_table("share_codes")
    op.drop_table("positions")
    op.drop_table("notice_reads")
    op.drop_table("notice_channel_counts")
    op.drop_index(
        "uq_alarms_active", table_name="alarms", postgresql_where=sa.text("state <> 'closed'")
    )
    op.drop_index(op.f("ix_alarms_vehicle_id_closed_at"), table_name="alarms")
    op.drop_index(
        op.f("ix_alarms_handled_by"),
        table_name="alarms",
        postgresql_where=sa.text("handled_by IS NOT NULL"),
    )
    op.drop_index(op.f("ix_alarms_company_id_type_started_at_id"), table_name="alarms")
    op.drop_index(op.f("ix_alarms_company_id_started_at_id"), table_name="alarms")
    op.drop_index(op.f("ix_alarms_company_id_raised_at"), table_name="alarms")
    op.drop_table("alarms")
    op.drop_index(op.f("ix_vehicles_geofence_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_company_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_notices_sent_at"), table_name="notices")
    op.drop_table("notices")
    op.drop_table("driver_invitations")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_index(op.f("ix_users_company_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("terminals")
    op.drop_table("geofences")
    op.drop_table("rate_limit_counters")
    op.drop_table("map_features")
    op.drop_table("companies")
