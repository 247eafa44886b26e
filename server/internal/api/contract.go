// Package api holds the OpenAPI contract: its generated types, its validation and its error shape.
package api

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"retie/server"
)

// maxViolationLength bounds a message that quotes a client's property name, in code points.
const maxViolationLength = 200

// LoadContract parses and validates openapi.yaml.
func LoadContract(ctx context.Context) (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := contract.Validate(ctx); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return contract, nil
}

// ValidateValue checks a decoded JSON value against schema. The error gives the path of the violation, starting with
// rootName, and omits the value, which may be a secret.
func ValidateValue(schema *openapi3.Schema, rootName string, value any) error {
	err := schema.VisitJSON(value)
	if err == nil {
		return nil
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return fmt.Errorf("%s does not match its schema", rootName)
	}
	path := strings.Join(append([]string{rootName}, schemaError.JSONPointer()...), ".")
	return fmt.Errorf("%.*s", maxViolationLength, path+": "+schemaError.Reason)
}

// DescribeSyntaxError returns the error for a JSON document named rootName that failed to decode with cause.
func DescribeSyntaxError(rootName string, cause error) error {
	return fmt.Errorf("%s is not valid JSON of the expected type: %.*s", rootName, maxViolationLength, cause.Error())
}
